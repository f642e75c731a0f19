import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { alertKeys, fetchAlertPage } from '@/api/alerts';
import { CURSOR_PAGINATION } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import type { AlertPage } from '@/api/types';
import type { FeedFilters } from '@/utils/feed/filters';

type FeedQuery = UseInfiniteQueryResult<InfiniteData<AlertPage>>;
type FeedOptions = UseInfiniteQueryOptions<
  AlertPage,
  Error,
  InfiniteData<AlertPage>,
  readonly unknown[],
  string | null
>;

function getFeedOptions(filters: FeedFilters): FeedOptions {
  return {
    ...CURSOR_PAGINATION,
    queryKey: alertKeys.feed(filters),
    queryFn: ({ pageParam }) => fetchAlertPage(filters, pageParam),
  };
}

/** A loaded feed never refetches by itself, because that would move rows. The stream patches them in place. */
export function useAlertFeed(filters: FeedFilters): FeedQuery {
  return useInfiniteQuery({
    ...getFeedOptions(filters),
    refetchOnMount: false,
    refetchOnReconnect: (query) => query.state.data === undefined,
    refetchOnWindowFocus: (query) => query.state.data === undefined,
    staleTime: Infinity,
  });
}

/** Replaces the loaded pages with a new first page. On failure they stay. */
export async function reloadFeed(filters: FeedFilters): Promise<{ isError: boolean }> {
  const options = getFeedOptions(filters);
  void queryClient.invalidateQueries({ queryKey: alertKeys.counts });
  await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
  try {
    // networkMode 'always' fails while offline. A paused request would resume later, and move rows then.
    await queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0, networkMode: 'always' });
    return { isError: false };
  } catch {
    return { isError: true };
  }
}
