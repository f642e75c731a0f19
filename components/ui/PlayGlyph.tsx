import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/constants/colors';

const PATHS = {
  play: 'M8 5 L19.5 12 L8 19 Z',
  pause: 'M7 5 H9.5 V19 H7 Z M14.5 5 H17 V19 H14.5 Z',
};

interface PlayGlyphProps {
  name: keyof typeof PATHS;
  size: number;
  color: ColorName;
}

/** A solid play or pause symbol. Feather has only outlines. */
export function PlayGlyph({ name, size, color }: PlayGlyphProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={PATHS[name]} fill={colors[color]} stroke={colors[color]} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}
