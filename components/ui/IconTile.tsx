import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { TONES, type Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 36 }: IconTileProps): ReactElement {
  return (
    <Tile $tone={tone} $size={size}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={TONES[tone].text} />
    </Tile>
  );
}

const Tile = styled.View<{ $tone: Tone; $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => Math.round($size * 0.3)}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;
