import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import styled from 'styled-components/native';

import { RADIUS, SHADOW, SPACING } from '@/constants/theme';

function ShadowedView({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[SHADOW.card, style]} {...viewProps} />;
}

/** A card whose rows reach its edges. */
export const Card = styled(ShadowedView)`
  overflow: hidden;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.borderSubtle};
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const PaddedCard = styled(Card)<{ $gap?: number }>`
  gap: ${({ $gap = 0 }) => $gap}px;
  padding: ${SPACING.card}px;
`;

/** One row of a card in a virtualized list, where the rows can't share a parent view. */
export const CardSegment = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  overflow: hidden;
  border-width: 1px;
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.borderSubtle};
  border-top-left-radius: ${({ $isFirst }) => ($isFirst ? RADIUS.card : 0)}px;
  border-top-right-radius: ${({ $isFirst }) => ($isFirst ? RADIUS.card : 0)}px;
  border-bottom-left-radius: ${({ $isLast }) => ($isLast ? RADIUS.card : 0)}px;
  border-bottom-right-radius: ${({ $isLast }) => ($isLast ? RADIUS.card : 0)}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
