import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { TONES, type Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';

const CORNER_RADIUS_RATIO = 0.3;
const RING_GAP = 8;
const RING_WIDTH = 2;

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

export const Tile = styled.View<{ $tone: Tone; $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size * CORNER_RADIUS_RATIO}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;

/** The outline around the large icon tile of a full-screen state. `$tileSize` keeps their corners concentric. */
export const TileRing = styled.View<{ $tone: Tone; $tileSize: number }>`
  align-self: center;
  padding: ${RING_GAP}px;
  border-width: ${RING_WIDTH}px;
  border-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
  border-radius: ${({ $tileSize }) => $tileSize * CORNER_RADIUS_RATIO + RING_GAP + RING_WIDTH}px;
`;
