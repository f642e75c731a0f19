import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE } from '@/constants/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Omits the circle, for use inside a field or a sheet header. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPlain = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const Container = isPlain ? PlainTouchable : RoundTouchable;
  return (
    <Container aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <Icon name={icon} size={20} color={isDisabled ? 'borderControl' : 'textPrimary'} />
    </Container>
  );
}

const PlainTouchable = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${SIZE.touchTarget}px;
  height: ${SIZE.touchTarget}px;
`;

export const RoundTouchable = styled(PlainTouchable)`
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
