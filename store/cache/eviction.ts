import type { InfiniteData, Query } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { accountKey } from '@/api/account';
import { alertKeys } from '@/api/alerts';
import { getErrorCode } from '@/api/errors';
import { evidenceKey } from '@/api/evidence';
import { flattenPages, mapPageItems } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import { reviewKeys } from '@/api/reviews';
import type { Account, Alert } from '@/api/types';

const LIST_KEYS = [alertKeys.feeds, reviewKeys.all, evidenceKey];

interface StoreRecord {
  store_id: string;
}

function removeListItems<Item>(queryKey: readonly string[], shouldRemove: (item: Item) => boolean): void {
  queryClient.setQueriesData<InfiniteData<{ items: Item[] }>>({ queryKey }, (list) => {
    if (!flattenPages(list).some(shouldRemove)) return undefined;
    return mapPageItems(list, (items) => items.filter((item) => !shouldRemove(item)));
  });
}

export function removeFeedRows(shouldRemove: (alert: Alert) => boolean): void {
  removeListItems(alertKeys.feeds, shouldRemove);
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

function evictStores(storeIds: Set<string>): void {
  const belongsToLostStore = (record?: StoreRecord): boolean => record !== undefined && storeIds.has(record.store_id);
  for (const queryKey of LIST_KEYS) removeListItems(queryKey, belongsToLostStore);
  // An open detail refetches after the reset, and its 404 shows the access message.
  void queryClient.resetQueries({
    predicate: ({ state }) => belongsToLostStore(state.data as StoreRecord | undefined),
  });
  void clearImageCache();
}

function evictMissingRecord(query: Query): void {
  const [rootKey, id] = query.queryKey;
  if (rootKey !== 'alert' && rootKey !== 'transaction') return;
  query.setState({ data: undefined });
  removeFeedRows((alert) => alert.id === id || alert.transaction_id === id);
  // A 404 can be the first sign of a lost store.
  void queryClient.invalidateQueries({ queryKey: accountKey });
}

function getStoreIds(): Set<string> | undefined {
  const account = queryClient.getQueryData<Account>(accountKey);
  return account && new Set(account.stores.map((store) => store.id));
}

/** Evicts the records that the server refuses, and those of stores that the user lost. Returns the function that stops. */
export function startCacheEviction(): () => void {
  let knownStoreIds = getStoreIds();

  function handleAccountUpdate(): void {
    const previousIds = knownStoreIds;
    const currentIds = getStoreIds();
    knownStoreIds = currentIds;
    if (!previousIds || !currentIds) return;

    const lostIds = new Set([...previousIds].filter((storeId) => !currentIds.has(storeId)));
    if (lostIds.size > 0) evictStores(lostIds);
    if (lostIds.size > 0 || currentIds.size > previousIds.size) {
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== accountKey[0] });
    }
  }

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (action.type === 'success' && query.queryKey[0] === accountKey[0]) handleAccountUpdate();
    if (action.type === 'error' && getErrorCode(action.error) === 'not_found') evictMissingRecord(query);
  });
}
