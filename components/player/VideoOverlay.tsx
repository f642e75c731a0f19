import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Alert, Clip, Transaction } from '@/api/types';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { ALERT_TYPE_ICONS } from '@/constants/alertTypes';
import { SIZE } from '@/constants/theme';
import { usePlayback } from '@/hooks/player/usePlayback';
import { usePlayerLayout } from '@/hooks/player/usePlayerLayout';
import { useServices } from '@/hooks/useServices';
import { selectIsVideoLoaded, type PlaybackState } from '@/store/playbackStore';
import { formatAmount } from '@/utils/money';
import { getClipTime } from '@/utils/player/clips';
import { formatInZone } from '@/utils/storeTime';

import { MediaLabel } from './MediaLabel';

function selectClockText({ clip, playhead }: PlaybackState): string | undefined {
  if (!clip) return undefined;
  const zone = clip.starts_at_zone;
  return `${formatInZone(getClipTime(clip, playhead.offsetSeconds), zone, 'MMM d · h:mm:ss a')} ${zone.abbreviation}`;
}

/** The controls in the video's corners. The top right stays clear, because cameras print their own text there. */
export function VideoOverlay({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const { orientation } = useServices();
  const { isLandscape, isCompact } = usePlayerLayout();
  const isVideoLoaded = usePlayback(selectIsVideoLoaded);
  return (
    <>
      <TopRow>
        {isCompact && <CameraToggle clips={transaction.clips} />}
        {isVideoLoaded && <AlertLabel alerts={transaction.alerts} />}
      </TopRow>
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

/** Names what to watch for, because "Next alert" skips Transaction detail. */
function AlertLabel({ alerts: [alert, ...otherAlerts] }: { alerts: Alert[] }): ReactElement | null {
  const { t } = useTranslation();
  if (!alert) return null;
  const summary = `${t(`common.alertTypes.${alert.type}`)} ${formatAmount(alert.amount_cents, alert.currency)}`;
  const text = otherAlerts.length > 0 ? `${summary} · +${otherAlerts.length}` : summary;
  return <MediaLabel icon={ALERT_TYPE_ICONS[alert.type]} text={text} />;
}

function StoreClock(): ReactElement {
  const text = usePlayback(selectClockText);
  return (
    <ClockSlot>
      <MediaLabel text={text} />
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

const TopRow = styled(Row)`
  position: absolute;
  top: 0px;
  left: 10px;
  gap: 6px;
  max-width: 68%;
  height: ${SIZE.touchTarget}px;
`;

const CameraButton = styled(Touchable)`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  height: ${SIZE.touchTarget}px;
`;

const RotateButton = styled(Touchable)`
  position: absolute;
  right: 0px;
  bottom: 0px;
  padding: 10px;
`;

const ClockSlot = styled.View`
  position: absolute;
  bottom: 10px;
  left: 10px;
  pointer-events: none;
`;
