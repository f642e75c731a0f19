import type { Store } from '@/api/types';

import { useAccount } from './useAccount';

const NO_STORES: Store[] = [];

/** Returns the user's stores, or none while the account is loading. */
export function useStores(): Store[] {
  return useAccount().data?.stores ?? NO_STORES;
}
