import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Clip } from '@/api/types';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE } from '@/constants/theme';
import { usePlayback } from '@/hooks/player/usePlayback';
import { usePlayerLayout } from '@/hooks/player/usePlayerLayout';
import { useServices } from '@/hooks/useServices';
import { selectIsVideoLoaded, type PlaybackState } from '@/store/playbackStore';
import { getClipTime } from '@/utils/player/clips';
import { formatInZone } from '@/utils/storeTime';

import { MediaLabel } from './MediaLabel';

function selectClockText({ clip, playhead }: PlaybackState): string | undefined {
  if (!clip) return undefined;
  const zone = clip.starts_at_zone;
  return `${formatInZone(getClipTime(clip, playhead.offsetSeconds), zone, 'h:mm:ss a')} ${zone.abbreviation}`;
}

/** The controls in the video's corners. The top right stays clear, because cameras print their own text there. */
export function VideoOverlay({ clips }: { clips: Clip[] }): ReactElement {
  const { t } = useTranslation();
  const { orientation } = useServices();
  const { isLandscape, isCompact } = usePlayerLayout();
  const isVideoLoaded = usePlayback(selectIsVideoLoaded);
  return (
    <>
      {isCompact && <CameraToggle clips={clips} />}
      {isVideoLoaded && <StoreClock />}
      {(isVideoLoaded || isLandscape) && (
        <RotateButton
          aria-label={t(isLandscape ? 'player.exitLandscape' : 'player.enterLandscape')}
          onPress={() => orientation.setOrientation(isLandscape ? 'portrait' : 'landscape')}
        >
          <MediaLabel icon={isLandscape ? 'minimize' : 'maximize'} />
        </RotateButton>
      )}
    </>
  );
}

function StoreClock(): ReactElement {
  return (
    <ClockSlot>
      <MediaLabel text={usePlayback(selectClockText)} />
    </ClockSlot>
  );
}

/** Cycles through the cameras, in layouts that have no room for `CameraChips`. */
function CameraToggle({ clips }: { clips: Clip[] }): ReactElement | null {
  const { t } = useTranslation();
  const clip = usePlayback((playback) => playback.clip);
  const selectClip = usePlayback((playback) => playback.selectClip);
  const nextClip = clips[(clips.findIndex(({ id }) => id === clip?.id) + 1) % clips.length];
  if (!clip || !nextClip || nextClip.id === clip.id) return null;
  return (
    <CameraButton
      aria-label={t('player.switchCamera', { camera: clip.camera_label })}
      onPress={() => selectClip(nextClip.id)}
    >
      <MediaLabel icon="repeat" text={clip.camera_label} />
    </CameraButton>
  );
}

const CornerButton = styled(Touchable)`
  position: absolute;
  min-width: ${SIZE.touchTarget}px;
  min-height: ${SIZE.touchTarget}px;
  padding: 10px;
`;

const CameraButton = styled(CornerButton)`
  top: 0px;
  left: 0px;
  max-width: 60%;
`;

const RotateButton = styled(CornerButton)`
  right: 0px;
  bottom: 0px;
`;

const ClockSlot = styled.View`
  position: absolute;
  bottom: 10px;
  left: 10px;
  pointer-events: none;
`;
