import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { cashierStatsKeys, fetchCashierStatsPage, type CashierStatsParams } from '@/api/cashierStats';
import { CURSOR_PAGINATION } from '@/api/pagination';
import type { CashierStatsPage } from '@/api/types';

export function useCashierStats(params: CashierStatsParams): UseInfiniteQueryResult<InfiniteData<CashierStatsPage>> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: cashierStatsKeys.list(params),
    queryFn: ({ pageParam, signal }) => fetchCashierStatsPage({ ...params, cursor: pageParam ?? undefined }, signal),
    // The counts must agree with the live feed, so cached ones are refreshed whenever they are shown.
    staleTime: 0,
  });
}
