import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { cashierKeys, fetchCashierPage } from '@/api/cashiers';
import { CURSOR_PAGINATION } from '@/api/pagination';
import type { CashierPage } from '@/api/types';
import { waitForDelay } from '@/utils/waitForDelay';

const DEBOUNCE_DELAY_MS = 200;

export type CashierSearch = UseInfiniteQueryResult<InfiniteData<CashierPage>>;

/** Searches the cashiers of `storeIds`, or of all the user's stores when it is empty. */
export function useCashierSearch(query: string, storeIds: string[], isEnabled: boolean): CashierSearch {
  return useInfiniteQuery({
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
}
