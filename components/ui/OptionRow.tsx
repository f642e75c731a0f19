import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { RADIUS, SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill } from './Layout';
import { Touchable } from './Touchable';

interface SelectionMarkProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

interface OptionRowProps extends SelectionMarkProps {
  title: string;
  caption?: string;
  onPress: () => void;
}

export function SelectionMark({ role, isSelected }: SelectionMarkProps): ReactElement {
  return (
    <Mark $isRound={role === 'radio'} $isSelected={isSelected}>
      {isSelected && <Icon name="check" size={15} color="onPrimary" />}
    </Mark>
  );
}

/** One choice in a picker's list. */
export function OptionRow({ role, isSelected, title, caption, onPress }: OptionRowProps): ReactElement {
  return (
    <Container
      accessibilityRole={role}
      aria-label={caption ? `${title}, ${caption}` : title}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <Fill $gap={2}>
        <AppText variant="label">{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Fill>
      <SelectionMark role={role} isSelected={isSelected} />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${SIZE.control}px;
  padding: 10px 2px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.borderSubtle};
`;

const Mark = styled.View<{ $isRound: boolean; $isSelected: boolean }>`
  align-items: center;
  justify-content: center;
  width: 24px;
  height: 24px;
  border-width: 1.5px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.borderControl)};
  border-radius: ${({ $isRound }) => ($isRound ? RADIUS.pill : 7)}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.transparent)};
`;
