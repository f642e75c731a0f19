import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import type { Transaction } from '@/api/types';
import { SPACING } from '@/constants/theme';
import { useAutomaticReview } from '@/hooks/player/useAutomaticReview';
import { PlaybackContext } from '@/hooks/player/usePlayback';
import { usePlayerLayout } from '@/hooks/player/usePlayerLayout';
import type { PlayerQueue } from '@/hooks/player/usePlayerQueue';
import type { PlayerSettings } from '@/hooks/player/usePlayerSettings';
import { useTransactionPlayback } from '@/hooks/player/useTransactionPlayback';

import { CameraChips } from './CameraChips';
import { PlaybackControls } from './PlaybackControls';
import { PlayerHeader } from './PlayerHeader';
import { PlayerReceipt } from './PlayerReceipt';
import { QueueFooter } from './QueueFooter';
import { Timeline } from './Timeline';
import { VideoPane } from './VideoPane';

const SIDE_PANEL_WIDTH = 280;

interface TransactionPlayerProps {
  transaction: Transaction;
  initialClipId: string | undefined;
  settings: PlayerSettings;
  queue: PlayerQueue;
  /** Mounts only the video, hidden and paused at its start offset. */
  isPreloading: boolean;
  isScreenVisible: boolean;
  onCreateEvidence: () => void;
}

/** `VideoPane` has the same tree position in every layout, so rotating or ending a preload doesn't reload the video. */
export function TransactionPlayer({
  transaction,
  initialClipId,
  settings,
  queue,
  isPreloading,
  isScreenVisible,
  onCreateEvidence,
}: TransactionPlayerProps): ReactElement {
  const { clips, alerts } = transaction;
  const { isLandscape, isCompact } = usePlayerLayout();
  const insets = useSafeAreaInsets();
  const store = useTransactionPlayback(transaction, initialClipId);
  useAutomaticReview(transaction, store);

  const header = <PlayerHeader transaction={transaction} onCreateEvidence={onCreateEvidence} />;

  return (
    <PlaybackContext value={store}>
      <Layer
        collapsable={false}
        aria-hidden={isPreloading}
        style={isLandscape && { paddingBottom: Math.max(insets.bottom, SPACING.list) }}
        $isHidden={isPreloading}
        $isLandscape={isLandscape}
      >
        <VideoColumn $isLandscape={isLandscape}>
          {!isPreloading && !isLandscape && header}
          <VideoPane
            transaction={transaction}
            settings={settings}
            isPreloading={isPreloading}
            isScreenVisible={isScreenVisible}
          />
          {!isPreloading && clips.length > 0 && <Timeline />}
        </VideoColumn>
        {!isPreloading && (
          <ReceiptColumn $isLandscape={isLandscape}>
            {isLandscape && header}
            {clips.length > 0 && <PlaybackControls settings={settings} />}
            {clips.length > 1 && !isCompact && <CameraChips clips={clips} />}
            <PlayerReceipt key={String(isLandscape)} transaction={transaction} />
            <QueueFooter alerts={alerts} queue={queue} />
          </ReceiptColumn>
        )}
      </Layer>
    </PlaybackContext>
  );
}

const Layer = styled.View<{ $isHidden: boolean; $isLandscape: boolean }>`
  position: absolute;
  flex-direction: ${({ $isLandscape }) => ($isLandscape ? 'row' : 'column')};
  width: 100%;
  height: 100%;
  overflow: hidden;
  z-index: ${({ $isHidden }) => ($isHidden ? 0 : 1)};
  opacity: ${({ $isHidden }) => ($isHidden ? 0 : 1)};
  pointer-events: ${({ $isHidden }) => ($isHidden ? 'none' : 'auto')};
`;

const VideoColumn = styled.View<{ $isLandscape: boolean }>`
  ${({ $isLandscape }) => $isLandscape && 'flex: 1;'}
`;

const ReceiptColumn = styled.View<{ $isLandscape: boolean }>`
  ${({ $isLandscape }) => ($isLandscape ? `width: ${SIDE_PANEL_WIDTH}px;` : 'flex: 1;')}
`;
