import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, ShrinkingText } from './Layout';
import { Touchable } from './Touchable';

interface ChipColors {
  fill: ColorName;
  border: ColorName;
  text: ColorName;
}

const UNSELECTED_COLORS: ChipColors = { fill: 'surface', border: 'border', text: 'textPrimary' };
const SELECTED_COLORS = {
  solid: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  tinted: { fill: 'primaryContainer', border: 'primary', text: 'primaryText' },
} satisfies Record<string, ChipColors>;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one choice among several chips, `checkbox` for an independent one. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  isSelected?: boolean;
  selectedStyle?: keyof typeof SELECTED_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibilityLabel,
  isSelected = false,
  selectedStyle = 'solid',
  icon,
  trailingIcon,
  count,
}: ChipProps): ReactElement {
  const colors = isSelected ? SELECTED_COLORS[selectedStyle] : UNSELECTED_COLORS;
  return (
    <TouchTarget
      accessibilityRole={role}
      aria-label={accessibilityLabel ?? (count ? `${label} ${count}` : label)}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
    >
      <Pill $gap={6} $colors={colors}>
        {icon && <Icon name={icon} size={15} color={colors.text} />}
        <ShrinkingText variant="control" color={colors.text} numberOfLines={1}>
          {label}
        </ShrinkingText>
        {count !== undefined && (
          <AppText variant="control" color={isSelected ? colors.text : 'primaryText'}>
            {count}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={15} color={colors.text} />}
      </Pill>
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  justify-content: center;
  max-width: 280px;
  min-height: ${SIZE.touchTarget}px;
  padding: 4px 0px;
`;

const Pill = styled(Row)<{ $colors: ChipColors }>`
  justify-content: center;
  min-width: ${SIZE.touchTarget}px;
  min-height: 36px;
  padding: 4px 14px;
  border-width: 1px;
  border-color: ${({ theme, $colors }) => theme.colors[$colors.border]};
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $colors }) => theme.colors[$colors.fill]};
`;
