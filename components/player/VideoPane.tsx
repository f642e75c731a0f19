import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { Transaction } from '@/api/types';
import { usePlayback } from '@/hooks/player/usePlayback';
import { usePlayerLayout } from '@/hooks/player/usePlayerLayout';
import type { PlayerSettings } from '@/hooks/player/usePlayerSettings';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ClipVideo } from './ClipVideo';
import { VideoOverlay } from './VideoOverlay';
import { VideoStatus } from './VideoStatus';

interface VideoPaneProps {
  transaction: Transaction;
  settings: PlayerSettings;
  isPreloading: boolean;
  isScreenVisible: boolean;
}

export function VideoPane({ transaction, settings, isPreloading, isScreenVisible }: VideoPaneProps): ReactElement {
  const { isLandscape } = usePlayerLayout();
  const isOnline = useIsOnline();
  const clip = usePlayback((playback) => playback.clip);

  function renderContent(): ReactElement | null {
    if (transaction.clips.length === 0) return <VideoStatus status="missing" />;
    if (!clip) return null;
    if (clip.status === 'failed') return <VideoStatus status="failed" />;
    if (clip.status === 'processing') return <VideoStatus status={isOnline ? 'processing' : 'unreachable'} />;
    return (
      <ClipVideo
        key={clip.id}
        clipId={clip.id}
        isVisible={isScreenVisible && !isPreloading}
        rate={settings.rate}
        isMuted={settings.isMuted}
      />
    );
  }

  return (
    <Frame testID={isPreloading ? 'preloaded-video' : 'current-video'} $isLandscape={isLandscape}>
      {renderContent()}
      {!isPreloading && <VideoOverlay transaction={transaction} />}
    </Frame>
  );
}

const Frame = styled.View<{ $isLandscape: boolean }>`
  ${({ $isLandscape }) => ($isLandscape ? 'flex: 1;' : `aspect-ratio: ${16 / 9};`)}
  width: 100%;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.mediaBackground};
`;
