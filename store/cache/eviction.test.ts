import { accountKey } from '@/api/account';
import { queryClient } from '@/api/queryClient';
import { fetchTransaction, transactionKeys } from '@/api/transactions';
import { buildAccount, buildAlert, buildStore, buildTransaction, TRANSACTION_ID } from '@/testing/builders';
import { getCachedFeed, setCachedFeed } from '@/testing/cachedFeed';
import { mockApi } from '@/testing/mockApi';

import { startCacheEviction } from './eviction';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const OTHER_STORE = buildStore({ id: 'store-2' });
const OTHER_ALERT = buildAlert({ store_id: OTHER_STORE.id, transaction_id: 'transaction-2' });
const queryKey = transactionKeys.byId(TRANSACTION_ID);
let stopEviction;

async function refetchTransaction(status, code) {
  mockApi.onGet(`/transactions/${TRANSACTION_ID}`).reply(status, { code });
  await queryClient.prefetchQuery({ queryKey, queryFn: () => fetchTransaction(TRANSACTION_ID), staleTime: 0 });
}

beforeEach(() => {
  queryClient.setQueryData(accountKey, buildAccount({ stores: [buildStore(), OTHER_STORE] }));
  queryClient.setQueryData(queryKey, buildTransaction());
  setCachedFeed([buildAlert(), OTHER_ALERT]);
  stopEviction = startCacheEviction();
});

afterEach(() => stopEviction());

it('evicts a transaction and its feed rows on a 404', async () => {
  await refetchTransaction(404, 'not_found');

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  expect(getCachedFeed()).toEqual([OTHER_ALERT]);
});

it('keeps a transaction on a server error', async () => {
  await refetchTransaction(500, 'internal_error');

  expect(queryClient.getQueryData(queryKey)).toEqual(buildTransaction());
});

it('evicts the records of a store that left the account', () => {
  queryClient.setQueryData(accountKey, buildAccount({ stores: [OTHER_STORE] }));

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  expect(getCachedFeed()).toEqual([OTHER_ALERT]);
});
