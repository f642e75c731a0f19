import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { CURSOR_PAGINATION } from '@/api/pagination';
import { fetchReviewPage, reviewKeys, type ReviewFilters } from '@/api/reviews';
import type { ReviewPage } from '@/api/types';

/** Fetches only while its tab is visible, and again each time the tab becomes visible. */
export function useReviewLog(filters: ReviewFilters): UseInfiniteQueryResult<InfiniteData<ReviewPage>> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: reviewKeys.log(filters),
    queryFn: ({ pageParam }) => fetchReviewPage(filters, pageParam),
    enabled: useIsFocused(),
    staleTime: 0,
  });
}
