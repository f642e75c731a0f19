import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { removeReviewedRows } from '@/api/alertCache';
import type { Alert } from '@/api/types';
import { Notice } from '@/components/ui/Notice';
import { RADIUS, SHADOW, SPACING } from '@/constants/theme';
import { useAlertCount } from '@/hooks/feed/useAlertCount';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import type { FeedFilters } from '@/utils/feed/filters';
import { hasReadyClip } from '@/utils/feed/reviewQueue';

/** The extra bottom padding that lets the last row scroll clear of the notice. */
export const CAUGHT_UP_NOTICE_PADDING = { regularText: 56, largeText: 140 };

interface CaughtUpNoticeProps {
  filters: FeedFilters;
  alerts: Alert[];
}

/** Floats over a "To review" list that still has rows, once every alert with a ready clip is reviewed. */
export function CaughtUpNotice({ filters, alerts }: CaughtUpNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { contentPadding } = useTabBarLayout();
  const isFocused = useIsFocused();
  const counts = useAlertCount(filters);
  const hasPlayableRow = alerts.some((alert) => alert.status === 'new' && hasReadyClip(alert));
  const isCaughtUp =
    !hasPlayableRow && counts !== undefined && !counts.is_capped && counts.count <= counts.no_video_count;

  // A queue that was finished in the player has no reading position left, so its reviewed rows can go.
  useEffect(() => {
    if (isCaughtUp && !isFocused) removeReviewedRows(filters);
  }, [isCaughtUp, isFocused, filters]);

  if (!isCaughtUp) return null;
  const message = counts.count === 0 ? t('feed.caughtUp.title') : t('feed.caughtUp.noVideo', { count: counts.count });
  return (
    <Overlay style={SHADOW.floating} $bottom={contentPadding - SPACING.list}>
      <Notice tone="success" icon="check-circle" message={message} />
    </Overlay>
  );
}

const Overlay = styled.View<{ $bottom: number }>`
  position: absolute;
  right: ${SPACING.screen}px;
  bottom: ${({ $bottom }) => $bottom}px;
  left: ${SPACING.screen}px;
  border-radius: ${RADIUS.input}px;
  pointer-events: none;
`;
