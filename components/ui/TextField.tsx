import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { IconName } from '@/constants/icons';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/theme';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  'aria-label': string;
  ref?: Ref<TextInput>;
  hasError?: boolean;
  icon?: IconName;
  accessory?: ReactNode;
}

export function TextField({ hasError, icon, accessory, onFocus, onBlur, ...inputProps }: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusBorder = isFocused ? 'primaryIcon' : undefined;

  return (
    <FieldFrame $border={hasError ? 'errorText' : focusBorder}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <TextInput
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.content}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.textPrimary }]}
        {...inputProps}
      />
      {accessory}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 13,
    paddingLeft: 0,
    paddingRight: 8,
    fontSize: TYPOGRAPHY.input.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
