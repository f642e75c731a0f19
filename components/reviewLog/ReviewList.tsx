import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';

import { flattenPages } from '@/api/pagination';
import type { Review } from '@/api/types';
import { DayList } from '@/components/ui/DayList';
import { useReviewLog } from '@/hooks/reviewLog/useReviewLog';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import type { DayListEntry } from '@/utils/groupByDay';
import { getStoreDate } from '@/utils/storeTime';

import { ReviewLogEmptyState, type ReviewLogEmptyStateProps } from './ReviewLogEmptyState';
import { ReviewLogSkeleton } from './ReviewLogSkeleton';
import { ReviewRow } from './ReviewRow';

// Newer reviews leave a scrolled list where it is, and come into view only when the list is at its top.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 40 };

function getReviewDate(review: Review): string {
  return getStoreDate(review.reviewed_at, review.reviewed_at_zone);
}

export function ReviewList({ filters, onClearDates }: ReviewLogEmptyStateProps): ReactElement {
  const { contentPadding } = useTabBarLayout();
  const query = useReviewLog(filters);
  const reviews = useMemo(() => flattenPages(query.data), [query.data]);
  const listRef = useRef<FlashListRef<DayListEntry<Review>>>(null);
  useScrollToTop(listRef);

  return (
    <DayList
      ref={listRef}
      testID="review-list"
      query={query}
      items={reviews}
      getDate={getReviewDate}
      renderRow={(review, position) => <ReviewRow review={review} {...position} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      skeleton={<ReviewLogSkeleton />}
      emptyState={<ReviewLogEmptyState filters={filters} onClearDates={onClearDates} />}
      bottomPadding={contentPadding}
    />
  );
}
