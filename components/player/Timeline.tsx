import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '@/components/ui/Icon';
import { Row, ShrinkingText } from '@/components/ui/Layout';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { usePlayback } from '@/hooks/player/usePlayback';
import { clusterMarkers } from '@/utils/player/clusters';
import { hasClockMismatch } from '@/utils/player/markers';

import { Scrubber, TRACK_INSET } from './Scrubber';
import { MARKER_DIAMETER, TimelineMarker } from './TimelineMarker';

const MIN_MARKER_DISTANCE = MARKER_DIAMETER + 3;

export function Timeline(): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const markers = usePlayback((playback) => playback.markers);
  const durationSeconds = usePlayback((playback) => playback.clip?.duration_s ?? 0);
  const trackWidth = width - 2 * TRACK_INSET;
  const pointsPerSecond = trackWidth / (durationSeconds || 1);

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Scrubber trackWidth={trackWidth} durationSeconds={durationSeconds} />
      {clusterMarkers(markers, MIN_MARKER_DISTANCE / Math.max(pointsPerSecond, 0)).map((cluster) => (
        <TimelineMarker
          key={cluster.anchor.event.id}
          cluster={cluster}
          centerX={TRACK_INSET + cluster.anchor.offsetSeconds * pointsPerSecond}
        />
      ))}
      {hasClockMismatch(markers) && (
        <Note $gap={8}>
          <Icon name="clock" size={14} color="primaryText" />
          <ShrinkingText variant="footnote" color="primaryText" maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>
            {t('player.clockMismatch')}
          </ShrinkingText>
        </Note>
      )}
    </View>
  );
}

const Note = styled(Row)`
  padding: 4px ${TRACK_INSET}px 2px;
`;
