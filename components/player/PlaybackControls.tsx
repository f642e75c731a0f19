import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { IconButton, RoundTouchable } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Layout';
import { PlayGlyph } from '@/components/ui/PlayGlyph';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { usePlayback } from '@/hooks/player/usePlayback';
import { usePlayerLayout } from '@/hooks/player/usePlayerLayout';
import type { PlayerSettings } from '@/hooks/player/usePlayerSettings';
import { selectActiveMarker, selectIsPaused, selectIsVideoLoaded } from '@/store/playbackStore';
import { findNextMarker, findPreviousMarker } from '@/utils/player/markers';

const RATE_OPTIONS = [0.25, 0.5, 1, 2, 4].map((rate) => ({ value: rate, label: formatRate(rate) }));
const PLAY_BUTTON_SIZE = { regular: 58, compact: 46 };

function formatRate(rate: number): string {
  return `${rate}×`;
}

export function PlaybackControls({ settings }: { settings: PlayerSettings }): ReactElement {
  const { t } = useTranslation();
  const { rate, isMuted, setRate, setIsMuted } = settings;
  const [isChoosingRate, setIsChoosingRate] = useState(false);
  const playButtonSize = PLAY_BUTTON_SIZE[usePlayerLayout().isCompact ? 'compact' : 'regular'];
  const seekToMarker = usePlayback((playback) => playback.seekToMarker);
  const nextMarker = usePlayback((playback) => findNextMarker(playback.markers, selectActiveMarker(playback)));
  const previousMarker = usePlayback((playback) =>
    findPreviousMarker(playback.markers, selectActiveMarker(playback), playback.playhead.offsetSeconds),
  );

  function handleRateChange(selectedRate: number): void {
    setRate(selectedRate);
    setIsChoosingRate(false);
  }

  if (isChoosingRate) {
    return (
      <Container $height={playButtonSize}>
        <Fill>
          <SegmentedControl label={t('player.speed')} options={RATE_OPTIONS} value={rate} onChange={handleRateChange} />
        </Fill>
      </Container>
    );
  }

  return (
    <Container $height={playButtonSize}>
      <RoundTouchable
        aria-label={t('player.currentSpeed', { rate: formatRate(rate) })}
        onPress={() => setIsChoosingRate(true)}
      >
        <AppText
          variant={rate < 1 ? 'badge' : 'label'}
          color={rate === 1 ? 'textPrimary' : 'primaryText'}
          allowFontScaling={false}
        >
          {formatRate(rate)}
        </AppText>
      </RoundTouchable>
      <IconButton
        icon="skip-back"
        label={t('player.previousEvent')}
        isDisabled={!previousMarker}
        onPress={() => previousMarker && seekToMarker(previousMarker)}
      />
      <PlayButton size={playButtonSize} />
      <IconButton
        icon="skip-forward"
        label={t('player.nextEvent')}
        isDisabled={!nextMarker}
        onPress={() => nextMarker && seekToMarker(nextMarker)}
      />
      <IconButton
        icon={isMuted ? 'volume-x' : 'volume-2'}
        label={t(isMuted ? 'player.unmute' : 'player.mute')}
        onPress={() => setIsMuted(!isMuted)}
      />
    </Container>
  );
}

function PlayButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const isVideoLoaded = usePlayback(selectIsVideoLoaded);
  const isPaused = usePlayback(selectIsPaused);
  const togglePlayback = usePlayback((playback) => playback.togglePlayback);
  const action = isVideoLoaded && !isPaused ? 'pause' : 'play';
  return (
    <PlayCircle aria-label={t(`player.${action}`)} disabled={!isVideoLoaded} onPress={togglePlayback} $size={size}>
      <PlayGlyph name={action} size={24} color={isVideoLoaded ? 'onPrimary' : 'borderControl'} />
    </PlayCircle>
  );
}

const Container = styled(Row)<{ $height: number }>`
  justify-content: space-between;
  min-height: ${({ $height }) => $height}px;
  margin: 4px ${SPACING.screen}px 8px;
`;

const PlayCircle = styled(Touchable)<{ $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, disabled }) => theme.colors[disabled ? 'surfaceMuted' : 'primary']};
`;
