import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { transactionKeys } from '@/api/transactions';
import { buildAlert, buildTransaction } from '@/testing/builders';
import { getCachedFeed, setCachedFeed } from '@/testing/cachedFeed';
import { mockApi } from '@/testing/mockApi';

import { startReceiptPrefetch } from './receiptPrefetch';

const buildAlerts = (transactionIds) => transactionIds.map((id) => buildAlert({ transaction_id: id }));
const listRequestedBatches = () => mockApi.history.get.map(({ params }) => params.ids);
const waitUntilCached = (id) => waitFor(() => expect(queryClient.getQueryData(transactionKeys.byId(id))).toBeDefined());
let stopPrefetch;

beforeEach(() => {
  mockApi.onGet('/transactions').reply(({ params }) => {
    const items = params.ids.filter((id) => id !== 'deleted').map((id) => buildTransaction({ id }));
    return [200, { items }];
  });
  stopPrefetch = startReceiptPrefetch();
});

afterEach(() => stopPrefetch());

it('fetches the receipts of the newest 200 rows in batches of 50', async () => {
  setCachedFeed(buildAlerts(Array.from({ length: 250 }, (_, index) => `transaction-${index}`)));

  await waitUntilCached('transaction-199');

  expect(listRequestedBatches().map((ids) => ids.length)).toEqual([50, 50, 50, 50]);
});

it('requests each uncached receipt once', async () => {
  queryClient.setQueryData(transactionKeys.byId('cached'), buildTransaction({ id: 'cached' }));

  setCachedFeed(buildAlerts(['cached', 'uncached', 'uncached']));

  await waitUntilCached('uncached');
  expect(listRequestedBatches()).toEqual([['uncached']]);
});

it('removes the rows of a transaction that the server omits', async () => {
  const [keptAlert, deletedAlert] = buildAlerts(['kept', 'deleted']);

  setCachedFeed([keptAlert, deletedAlert]);

  await waitFor(() => expect(getCachedFeed()).toEqual([keptAlert]));
});

it('waits for the connection', async () => {
  onlineManager.setOnline(false);
  setCachedFeed(buildAlerts(['uncached']));
  await new Promise(setImmediate);
  expect(listRequestedBatches()).toEqual([]);

  onlineManager.setOnline(true);

  await waitUntilCached('uncached');
});
