import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { cashierKeys, fetchCashierPage } from '@/api/cashiers';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import type { Cashier } from '@/api/types';
import { waitForDelay } from '@/utils/waitForDelay';

const DEBOUNCE_DELAY_MS = 200;

export type CashierSearch = UseInfiniteQueryResult;

interface CashierResults {
  cashiers: Cashier[];
  search: CashierSearch;
  loadNextPage: () => void;
}

/** Searches the cashiers of `storeIds`, or of all the user's stores when it is empty. */
export function useCashierSearch(query: string, storeIds: string[], isEnabled: boolean): CashierResults {
  const search = useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: cashierKeys.search(query, storeIds),
    queryFn: async ({ pageParam, signal }) => {
      // The next keystroke changes the key, which aborts `signal` before the request is sent.
      if (query !== '' && pageParam === null) await waitForDelay(DEBOUNCE_DELAY_MS, signal);
      return fetchCashierPage({ query, stores: storeIds, cursor: pageParam ?? undefined }, signal);
    },
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
  // While offline, the placeholder data would be the results of another query.
  const pages = search.isPaused && search.isPlaceholderData ? undefined : search.data;
  const cashiers = useMemo(() => flattenPages(pages), [pages]);

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
  }

  return { cashiers, search, loadNextPage };
}
