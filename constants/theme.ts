import type { TextStyle } from 'react-native';
import { moderateScale } from 'react-native-size-matters';

import { darkColors, lightColors } from './colors';

const SCREEN_SCALE_FACTOR = 0.2;

function createTextStyle(
  size: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
  letterSpacing = 0,
): TextStyle {
  return {
    fontSize: Math.round(moderateScale(size, SCREEN_SCALE_FACTOR)),
    lineHeight: Math.round(moderateScale(lineHeight, SCREEN_SCALE_FACTOR)),
    fontWeight,
    letterSpacing,
  };
}

export const TYPOGRAPHY = {
  display: createTextStyle(32, 38, '800', -0.8),
  title: createTextStyle(28, 34, '800', -0.6),
  figure: createTextStyle(24, 30, '800', -0.4),
  header: createTextStyle(18, 24, '700', -0.2),
  amount: { ...createTextStyle(16, 21, '800'), fontVariant: ['tabular-nums'] },
  subtitle: createTextStyle(16, 21, '700', -0.2),
  input: createTextStyle(16, 22, '500'),
  button: createTextStyle(15, 20, '700', -0.2),
  label: createTextStyle(14, 19, '700', -0.1),
  control: createTextStyle(13, 18, '600'),
  body: createTextStyle(14, 20, '500'),
  caption: createTextStyle(12, 16, '500'),
  badge: createTextStyle(11, 14, '700'),
  footnote: createTextStyle(11, 14, '500'),
  overline: { ...createTextStyle(11, 14, '700', 0.8), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { screen: 20, card: 14, list: 10, section: 24 };
export const RADIUS = { thumbnail: 10, input: 12, card: 16, tabBar: 22, sheet: 24, pill: 999 };
export const SIZE = { touchTarget: 44, control: 52, header: 62, tabBar: 64, tabBarInset: 10 };

/** Pass these as `style`: styled-components turns `box-shadow` into properties that Android ignores. */
export const SHADOW = {
  card: { boxShadow: '0px 2px 8px rgba(0, 0, 0, 0.04)' },
  raised: { boxShadow: '0px 1px 3px rgba(0, 0, 0, 0.12)' },
  floating: { boxShadow: '0px 6px 18px rgba(0, 0, 0, 0.14)' },
};

/** Limits on the system text size: `chrome` applies to bars and overlays, whose height is fixed. */
export const MAX_FONT_SCALE = { content: 2, chrome: 1.3 };

export const lightTheme = { isDark: false, colors: lightColors };
export const darkTheme = { isDark: true, colors: darkColors };

declare module 'styled-components/native' {
  export interface DefaultTheme {
    isDark: boolean;
    colors: typeof lightColors;
  }
}
