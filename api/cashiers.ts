import { httpClient } from './httpClient';
import type { CashierPage, QueryParams } from './types';

export const cashierKeys = {
  search: (query: string, storeIds: string[]) => ['cashiers', query, storeIds] as const,
};

export async function fetchCashierPage(params: QueryParams<'listCashiers'>, signal: AbortSignal): Promise<CashierPage> {
  const response = await httpClient.get<CashierPage>('/cashiers', { params, signal });
  return response.data;
}
