import type { ComponentProps } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';
import type { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';

// The share of the screen that stays above the keyboard.
const LIST_HEIGHT_RATIO = 0.52;

/** Themes a `Dropdown`, and opens its list at the top of the screen, where the keyboard can't cover it. */
export function useDropdownAppearance(): Partial<ComponentProps<typeof Dropdown>> {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textStyle: TextStyle = { ...TYPOGRAPHY.input, color: colors.textPrimary };
  return {
    mode: 'modal',
    dropdownPosition: 'bottom',
    autoScroll: false,
    activeColor: colors.primaryContainer,
    backgroundColor: colors.mediaScrim,
    style: { flex: 1 },
    placeholderStyle: textStyle,
    selectedTextStyle: textStyle,
    selectedTextProps: { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.content },
    containerStyle: {
      width: width - 2 * SPACING.list,
      maxHeight: height * LIST_HEIGHT_RATIO,
      marginTop: insets.top,
      marginBottom: 'auto',
      overflow: 'hidden',
      borderColor: colors.border,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
  };
}
