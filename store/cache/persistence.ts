import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { APP_VERSION } from '@/constants/appVersion';
import { createTaskQueue } from '@/utils/taskQueue';

import { partitionQueries, QUERY_LIMITS } from './retention';

const KEY_PREFIX = 'query:';
const SAVE_DELAY_MS = 500;
const MAX_PAGE_COUNT = 4;
// Android allows 6 MB in all and 2 MB per entry, and `pending_reviews` must always fit.
const MAX_TOTAL_BYTES = 4_000_000;
const MAX_ENTRY_BYTES = 1_500_000;

interface StoredQuery {
  appVersion: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

interface SerializedQuery {
  json: string;
  byteCount: number;
}

const enqueueStorageTask = createTaskQueue();
// A query's state object is replaced on every change, so an unchanged query is serialized once.
const serializedQueries = new WeakMap<Query['state'], SerializedQuery>();
/** Mirrors the storage, so that a save writes only the differences. */
let storedEntries = new Map<string, string>();

function truncatePages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
}

function serializeQuery({ queryKey, state }: Query): SerializedQuery {
  const storedQuery = {
    appVersion: APP_VERSION,
    queryKey,
    data: truncatePages(state.data),
    updatedAt: state.dataUpdatedAt,
  };
  const json = JSON.stringify(storedQuery satisfies StoredQuery);
  return { json, byteCount: new TextEncoder().encode(json).length };
}

/** Returns the storage entries of as many of `queries` as fit, in order. */
function buildEntries(queries: Query[]): Map<string, string> {
  const entries = new Map<string, string>();
  let remainingBytes = MAX_TOTAL_BYTES;
  for (const query of queries.filter(({ state }) => state.data !== undefined)) {
    const serialized = serializedQueries.get(query.state) ?? serializeQuery(query);
    serializedQueries.set(query.state, serialized);
    if (serialized.byteCount > Math.min(MAX_ENTRY_BYTES, remainingBytes)) continue;
    remainingBytes -= serialized.byteCount;
    entries.set(KEY_PREFIX + query.queryHash, serialized.json);
  }
  return entries;
}

async function writeEntries(entries: Map<string, string>): Promise<void> {
  const removedKeys = [...storedEntries.keys()].filter((key) => !entries.has(key));
  const changedEntries = [...entries].filter(([key, json]) => storedEntries.get(key) !== json);
  // AsyncStorage rejects an empty batch.
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
  if (changedEntries.length > 0) await AsyncStorage.multiSet(changedEntries);
  storedEntries = entries;
}

function saveCache(): void {
  const { retainedQueries, excessQueries } = partitionQueries();
  for (const query of excessQueries) {
    if (query.getObserversCount() === 0 && query.state.fetchStatus === 'idle')
      queryClient.getQueryCache().remove(query);
  }
  const entries = buildEntries(retainedQueries);
  enqueueStorageTask(() => writeEntries(entries)).catch((error) =>
    console.warn('Saving the query cache failed.', error),
  );
}

async function listStoredKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

async function readEntries(): Promise<void> {
  const pairs = await AsyncStorage.multiGet(await listStoredKeys());
  storedEntries = new Map(pairs.map(([key, json]) => [key, json ?? '{}']));
  for (const json of storedEntries.values()) {
    const { appVersion, queryKey, data, updatedAt }: StoredQuery = JSON.parse(json);
    // Another version may have stored another shape.
    if (appVersion === APP_VERSION) queryClient.setQueryData(queryKey, data, { updatedAt });
  }
}

/** Replaces the query cache with the stored queries, whatever their age. */
export async function restoreCache(): Promise<void> {
  queryClient.clear();
  for (const rootKey of Object.keys(QUERY_LIMITS)) queryClient.setQueryDefaults([rootKey], { gcTime: Infinity });
  await enqueueStorageTask(readEntries).catch((error) => console.warn('Restoring the query cache failed.', error));
}

export function deleteStoredCache(): Promise<void> {
  return enqueueStorageTask(async () => {
    const keys = await listStoredKeys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    storedEntries = new Map();
  });
}

/** Saves the query cache shortly after each change. Returns the function that saves once more and stops. */
export function startCachePersistence(): () => void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  function flushChanges(): void {
    saveCache();
    clearTimeout(saveTimer);
    saveTimer = undefined;
  }

  const unsubscribeCache = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!(query.queryKey[0] in QUERY_LIMITS)) return;
    if (type === 'updated' || type === 'removed') saveTimer ??= setTimeout(flushChanges, SAVE_DELAY_MS);
  });
  // Timers stop in the background, where the system may end the process.
  const unsubscribeFocus = focusManager.subscribe(flushChanges);
  return () => {
    unsubscribeCache();
    unsubscribeFocus();
    flushChanges();
  };
}
