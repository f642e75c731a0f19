import styled from 'styled-components/native';

import { AppText } from './AppText';

interface GapProps {
  $gap?: number;
}

export const Row = styled.View<GapProps>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 0 }) => $gap}px;
`;

/** A row whose children move to the next line on narrow screens and at large text sizes. */
export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

export const Column = styled.View<GapProps>`
  gap: ${({ $gap = 0 }) => $gap}px;
`;

/** A column that takes the remaining space of its parent. */
export const Fill = styled(Column)`
  flex: 1;
`;

/** Text inside a row, which wraps or truncates instead of pushing its siblings out. */
export const ShrinkingText = styled(AppText)`
  flex-shrink: 1;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.borderSubtle};
`;
