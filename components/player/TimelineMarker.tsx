import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { JournalEvent } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ALERT_TYPE_ICONS } from '@/constants/alertTypes';
import { TONES, type ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE } from '@/constants/theme';
import { usePlaybackStore } from '@/hooks/player/usePlayback';
import { selectActiveMarker } from '@/store/playbackStore';
import { formatOffset } from '@/utils/formatOffset';
import { getAlertType } from '@/utils/journal';
import { getTappedMarker, type MarkerCluster } from '@/utils/player/clusters';

export const MARKER_DIAMETER = 28;
const MAX_DISPLAYED_COUNT = 99;

const EVENT_ICONS: Record<JournalEvent['kind'], IconName> = {
  ...ALERT_TYPE_ICONS,
  override: ALERT_TYPE_ICONS.price_override,
  scan: 'shopping-bag',
  tender: 'dollar-sign',
  drawer_open: 'archive',
};

interface TimelineMarkerProps {
  cluster: MarkerCluster;
  /** The distance of the marker's centre from the left edge of its parent. */
  centerX: number;
}

export function TimelineMarker({ cluster, centerX }: TimelineMarkerProps): ReactElement {
  const { t } = useTranslation();
  const store = usePlaybackStore();
  const { event, offsetSeconds, isClamped } = cluster.anchor;
  const markerCount = cluster.markers.length;
  const countText = markerCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(markerCount);
  const alertType = getAlertType(event.kind);
  const { text, fill } = alertType ? TONES[alertType] : TONES.contrast;
  const label = t(isClamped ? 'player.clampedMarker' : 'player.marker', {
    event: t(`player.events.${event.kind}`),
    offset: formatOffset(offsetSeconds),
  });

  function handlePress(): void {
    const playback = store.getState();
    const isAtSelection = selectActiveMarker(playback)?.event.id === playback.selectedEventId;
    playback.seekToMarker(getTappedMarker(cluster, isAtSelection ? playback.selectedEventId : undefined));
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  return (
    <TouchTarget
      testID="timeline-marker"
      aria-label={markerCount > 1 ? t('player.andMore', { first: label, count: markerCount - 1 }) : label}
      onPress={handlePress}
      // Neighbouring touch targets overlap, and a flagged one takes the shared area.
      style={{ left: centerX - SIZE.touchTarget / 2, zIndex: alertType ? 2 : 1 }}
    >
      <Circle
        testID={isClamped ? 'hollow-marker' : undefined}
        $fill={isClamped ? 'transparent' : fill}
        $border={alertType || isClamped ? text : fill}
        $isDashed={isClamped}
      >
        <Icon name={EVENT_ICONS[event.kind]} size={14} color={text} />
      </Circle>
      <Stem $color={alertType ? text : 'borderControl'} />
      {markerCount > 1 && (
        <Count $digitCount={countText.length}>
          <CountText variant="badge" color="background" allowFontScaling={false}>
            {countText}
          </CountText>
        </Count>
      )}
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  position: absolute;
  top: 0px;
  align-items: center;
  justify-content: flex-end;
  width: ${SIZE.touchTarget}px;
  height: ${SIZE.touchTarget}px;
`;

const Circle = styled.View<{ $fill: ColorName; $border: ColorName; $isDashed: boolean }>`
  align-items: center;
  justify-content: center;
  width: ${MARKER_DIAMETER}px;
  height: ${MARKER_DIAMETER}px;
  border-width: 1.5px;
  border-style: ${({ $isDashed }) => ($isDashed ? 'dashed' : 'solid')};
  border-color: ${({ theme, $border }) => theme.colors[$border]};
  border-radius: ${MARKER_DIAMETER / 2}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const Stem = styled.View<{ $color: ColorName }>`
  width: 2px;
  height: 7px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Count = styled.View<{ $digitCount: number }>`
  position: absolute;
  top: 3px;
  left: 27px;
  align-items: center;
  width: ${({ $digitCount }) => 8 + 6 * $digitCount}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
`;

const CountText = styled(AppText)`
  font-size: 9px;
`;
