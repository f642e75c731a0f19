import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Alert, Clip, Transaction } from '@/api/types';
import { Row } from '@/components/ui/Layout';
import { MediaLabel } from '@/components/ui/MediaLabel';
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
      {isVideoLoaded && <AlertLabel alerts={transaction.alerts} />}
      <BottomRow>
        {isVideoLoaded && <StoreClock />}
        {isCompact && <CameraToggle clips={transaction.clips} />}
        {(isVideoLoaded || isLandscape) && (
          <OverlayButton
            aria-label={t(isLandscape ? 'player.exitLandscape' : 'player.enterLandscape')}
            onPress={() => orientation.setOrientation(isLandscape ? 'portrait' : 'landscape')}
          >
            <MediaLabel icon={isLandscape ? 'minimize' : 'maximize'} />
          </OverlayButton>
        )}
      </BottomRow>
    </>
  );
}

/** Names the alert with the largest amount, because "Next alert" skips Transaction detail. */
function AlertLabel({ alerts }: { alerts: Alert[] }): ReactElement | null {
  const { t } = useTranslation();
  const [alert, ...otherAlerts] = [...alerts].sort((a, b) => Math.abs(b.amount_cents) - Math.abs(a.amount_cents));
  if (!alert) return null;
  const typeLabel = t(`common.alertTypes.${alert.type}`);
  const first =
    alert.amount_cents === 0 ? typeLabel : `${typeLabel} ${formatAmount(alert.amount_cents, alert.currency)}`;
  return (
    <AlertSlot>
      <MediaLabel
        icon={ALERT_TYPE_ICONS[alert.type]}
        text={otherAlerts.length > 0 ? t('player.moreAlerts', { first, count: otherAlerts.length }) : first}
      />
    </AlertSlot>
  );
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
    <OverlayButton
      aria-label={t('player.switchCamera', { camera: clip.camera_label })}
      onPress={() => selectClip(nextClip.id)}
    >
      <MediaLabel icon="repeat" text={clip.camera_label} />
    </OverlayButton>
  );
}

const AlertSlot = styled.View`
  position: absolute;
  top: 10px;
  left: 10px;
  max-width: 68%;
  pointer-events: none;
`;

const BottomRow = styled(Row).attrs({ pointerEvents: 'box-none' })`
  position: absolute;
  right: 3px;
  bottom: 3px;
  left: 10px;
  justify-content: flex-end;
`;

const ClockSlot = styled.View`
  margin-right: auto;
  pointer-events: none;
`;

const OverlayButton = styled(Touchable)`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  min-width: ${SIZE.touchTarget}px;
  max-width: 32%;
  height: ${SIZE.touchTarget}px;
  padding: 0px 4px;
`;
