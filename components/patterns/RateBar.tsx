import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';

/** The ratio that fills the bar. One scale for every row keeps the baseline marks aligned. */
const FULL_SCALE_RATIO = 5;

interface RateBarProps {
  rateRatio: number;
  isHighlighted: boolean;
}

/** Draws `rateRatio` against a mark at 1, which is the rate of the other cashiers. */
export function RateBar({ rateRatio, isHighlighted }: RateBarProps): ReactElement {
  const widthPercent = Math.min(rateRatio / FULL_SCALE_RATIO, 1) * 100;
  return (
    <Track>
      <Bar style={{ width: `${widthPercent}%` }} $color={isHighlighted ? 'primary' : 'borderControl'} />
      <BaselineMark />
    </Track>
  );
}

const BaselineMark = styled.View`
  position: absolute;
  top: -3px;
  left: ${100 / FULL_SCALE_RATIO}%;
  width: 2px;
  height: 14px;
  margin-left: -1px;
  border-radius: 1px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
`;

const Track = styled.View`
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.borderSubtle};
`;

const Bar = styled.View<{ $color: ColorName }>`
  height: 8px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
