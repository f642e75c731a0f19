import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { AppText } from './AppText';
import { IconTile, TileRing } from './IconTile';
import { Column } from './Layout';

const TILE_SIZE = 68;

interface StateViewProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** An empty or error state. Its children are the buttons that resolve it. */
export function StateView({ icon, title, message, tone = 'primary', children }: StateViewProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <Container $gap={18} $topPadding={isShortWindow ? 24 : 96}>
      <TileRing $tone={tone} $tileSize={TILE_SIZE}>
        <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      </TileRing>
      <Texts $gap={6}>
        <AppText role="heading" variant="header" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Texts>
      <Actions $gap={8}>{children}</Actions>
    </Container>
  );
}

const Container = styled(Column)<{ $topPadding: number }>`
  align-items: center;
  padding: ${({ $topPadding }) => $topPadding}px 16px 16px;
`;

const Texts = styled(Column)`
  max-width: 280px;
`;

const Actions = styled(Column)`
  min-width: 220px;
  max-width: 100%;
`;
