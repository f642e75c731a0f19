import { httpClient } from './httpClient';
import { queryClient } from './queryClient';
import type { Account, Store } from './types';

export const accountKey = ['account'] as const;

export async function fetchAccount(): Promise<Account> {
  const response = await httpClient.get<Account>('/me');
  return response.data;
}

/** Returns the user's stores from the cached account, and fetches the account only when there is none. */
export async function loadStores(): Promise<Store[]> {
  const account = await queryClient.query({ queryKey: accountKey, queryFn: fetchAccount, staleTime: 'static' });
  return account.stores;
}
