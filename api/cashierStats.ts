import { httpClient } from './httpClient';
import type { CashierStatsPage, QueryParams } from './types';

export type CashierStatsParams = QueryParams<'listCashierStats'>;
export type PeriodDays = NonNullable<CashierStatsParams['days']>;

export const cashierStatsKeys = {
  list: (params: CashierStatsParams) => ['cashierStats', params] as const,
};

export async function fetchCashierStatsPage(
  params: CashierStatsParams,
  signal: AbortSignal,
): Promise<CashierStatsPage> {
  const response = await httpClient.get<CashierStatsPage>('/cashiers/stats', { params, signal });
  return response.data;
}
