import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/constants/theme';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE.content);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

/** Limits the text size inside a bar or overlay that doesn't scroll, so that it leaves room for the content. */
export function ChromeTextScale({ children }: PropsWithChildren): ReactElement {
  return <MaxFontScaleContext value={MAX_FONT_SCALE.chrome}>{children}</MaxFontScaleContext>;
}
