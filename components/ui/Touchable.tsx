import type { ReactElement } from 'react';
import { TouchableOpacity, type TouchableOpacityProps } from 'react-native';

const PRESSED_OPACITY = 0.6;

interface TouchableProps extends TouchableOpacityProps {
  'aria-label': string;
}

/** The base of every tappable element: it shows the press, and its type requires a label. */
export function Touchable(props: TouchableProps): ReactElement {
  return <TouchableOpacity accessibilityRole="button" activeOpacity={PRESSED_OPACITY} {...props} />;
}
