import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE } from '@/constants/theme';

import { Icon } from './Icon';
import { ShrinkingText } from './Layout';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ButtonColors {
  fill: ColorName;
  border: ColorName;
  text: ColorName;
}

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  secondary: { fill: 'surface', border: 'border', text: 'textPrimary' },
  destructive: { fill: 'surface', border: 'border', text: 'errorText' },
  link: { fill: 'transparent', border: 'transparent', text: 'primaryText' },
} satisfies Record<string, ButtonColors>;
const DISABLED_COLORS: ButtonColors = { fill: 'surfaceMuted', border: 'surfaceMuted', text: 'textSecondary' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the spare width of a row. */
  grows?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  grows = false,
}: ButtonProps): ReactElement {
  const colors = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Container
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      $colors={colors}
      $isCompact={isCompact}
      $grows={grows}
    >
      {isBusy && <Spinner color={colors.text} />}
      {!isBusy && icon && <Icon name={icon} color={colors.text} />}
      <ShrinkingText variant={isCompact ? 'label' : 'button'} color={colors.text} align="center">
        {label}
      </ShrinkingText>
      {trailingIcon && <Icon name={trailingIcon} color={colors.text} />}
    </Container>
  );
}

const Container = styled(Touchable)<{ $colors: ButtonColors; $isCompact: boolean; $grows: boolean }>`
  flex-direction: row;
  flex-grow: ${({ $grows }) => ($grows ? 1 : 0)};
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  min-height: ${({ $isCompact }) => ($isCompact ? SIZE.touchTarget : SIZE.control)}px;
  padding: 8px 12px;
  border-width: 1px;
  border-color: ${({ theme, $colors }) => theme.colors[$colors.border]};
  border-radius: ${({ $isCompact }) => ($isCompact ? RADIUS.input : RADIUS.card)}px;
  background-color: ${({ theme, $colors }) => theme.colors[$colors.fill]};
`;
