import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

import type { Alert } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Row, ShrinkingText } from '@/components/ui/Layout';
import { usePlayback } from '@/hooks/player/usePlayback';
import { selectReviewProgress } from '@/store/playbackStore';

const RING = { cx: 10, cy: 10, r: 8, strokeWidth: 2.5, fill: 'none' };
const RING_CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Whether every one of `alerts` is reviewed, and until then how much of the required watch time has played. */
export function ReviewStatus({ alerts }: { alerts: Alert[] }): ReactElement {
  const { t } = useTranslation();
  const isReviewed = alerts.every((alert) => alert.status === 'reviewed');
  const isClipReady = usePlayback((playback) => playback.clip?.status === 'ready');
  const unreviewedLabel = t(isClipReady ? 'player.reviewHint' : 'player.notReviewed');
  return (
    <Container testID="review-status" $gap={7}>
      {isReviewed ? <Icon name="check-circle" size={20} color="successText" /> : <ProgressRing />}
      <ShrinkingText variant={isReviewed ? 'control' : 'caption'} color={isReviewed ? 'successText' : 'textSecondary'}>
        {isReviewed ? t('common.alertStatus.reviewed') : unreviewedLabel}
      </ShrinkingText>
    </Container>
  );
}

function ProgressRing(): ReactElement {
  const { colors } = useTheme();
  const progress = usePlayback(selectReviewProgress);
  return (
    <Svg width={20} height={20}>
      <Circle {...RING} stroke={colors.border} />
      <Circle
        {...RING}
        stroke={colors.primary}
        strokeDasharray={[progress * RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
        transform="rotate(-90 10 10)"
      />
    </Svg>
  );
}

// Both labels fit this width, so the button beside it doesn't move when the status changes.
const Container = styled(Row)`
  min-width: 92px;
`;
