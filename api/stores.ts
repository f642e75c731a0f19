import { accountKey, fetchAccount } from './account';
import { queryClient } from './queryClient';
import type { Store } from './types';

/** Returns the user's stores from the cached account, and fetches the account only when there is none. */
export async function loadStores(): Promise<Store[]> {
  const account = await queryClient.query({ queryKey: accountKey, queryFn: fetchAccount, staleTime: 'static' });
  return account.stores;
}
