import AsyncStorage from '@react-native-async-storage/async-storage';

import { accountKey } from '@/api/account';
import { queryClient } from '@/api/queryClient';
import { transactionKeys } from '@/api/transactions';
import { buildAccount, buildAlert, buildReceiptLine, buildTransaction } from '@/testing/builders';
import { getCachedFeed, setCachedFeed } from '@/testing/cachedFeed';

import { restoreCache, startCachePersistence } from './persistence';
import { QUERY_LIMITS } from './retention';

async function saveAndRestoreCache() {
  const stopPersistence = startCachePersistence();
  stopPersistence();
  await restoreCache();
}

function cacheTransactions(count, overrides = {}) {
  for (let index = 0; index < count; index++) {
    const id = `transaction-${index}`;
    queryClient.setQueryData(transactionKeys.byId(id), buildTransaction({ id, ...overrides }), {
      updatedAt: index + 1,
    });
  }
}

const listCachedTransactionIds = () =>
  queryClient.getQueriesData({ queryKey: transactionKeys.all }).map(([key]) => key[1]);

beforeEach(restoreCache);

it('restores a query of any age with its update time', async () => {
  queryClient.setQueryData(accountKey, buildAccount(), { updatedAt: 1000 });

  await saveAndRestoreCache();

  expect(queryClient.getQueryState(accountKey)).toMatchObject({ data: buildAccount(), dataUpdatedAt: 1000 });
});

it('stores no playback URL', async () => {
  queryClient.setQueryData(['clipPlayback', 'clip-1'], { url: 'https://media.test/clip-1' });

  await saveAndRestoreCache();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('stores the first 200 rows of a feed', async () => {
  const alerts = Array.from({ length: 300 }, () => buildAlert());
  setCachedFeed(alerts);

  await saveAndRestoreCache();

  expect(getCachedFeed()).toEqual(alerts.slice(0, 200));
});

it('keeps the default feed when newer filtered feeds exceed the limit', async () => {
  setCachedFeed([buildAlert()]);
  for (let index = 1; index <= QUERY_LIMITS.alerts; index++) {
    queryClient.setQueryData(['alerts', { index }], { pages: [], pageParams: [] }, { updatedAt: Date.now() + index });
  }

  await saveAndRestoreCache();

  expect(getCachedFeed()).toHaveLength(1);
});

it('drops the oldest receipt that no feed row refers to', async () => {
  setCachedFeed([buildAlert({ transaction_id: 'transaction-0' })]);
  cacheTransactions(QUERY_LIMITS.transaction + 1);

  await saveAndRestoreCache();

  expect(listCachedTransactionIds()).toHaveLength(QUERY_LIMITS.transaction);
  expect(listCachedTransactionIds()).not.toContain('transaction-1');
});

it.each([
  [900_000, 4],
  [2_000_000, 0],
])('of 10 receipts of %d bytes, stores %d', async (byteCount, expected) => {
  cacheTransactions(10, { lines: [buildReceiptLine({ description: 'é'.repeat(byteCount / 2) })] });

  await saveAndRestoreCache();

  expect(listCachedTransactionIds()).toHaveLength(expected);
});

it('ignores an entry that another app version stored', async () => {
  await AsyncStorage.setItem('query:old', JSON.stringify({ appVersion: '0.9.0', queryKey: accountKey, data: {} }));

  await restoreCache();

  expect(queryClient.getQueryData(accountKey)).toBeUndefined();
});
