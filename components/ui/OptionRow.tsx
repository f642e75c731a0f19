import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { RADIUS } from '@/constants/theme';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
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
    <Touchable
      accessibilityRole={role}
      aria-label={caption ? `${title}, ${caption}` : title}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <ListRow title={title} caption={caption}>
        <SelectionMark role={role} isSelected={isSelected} />
      </ListRow>
    </Touchable>
  );
}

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
