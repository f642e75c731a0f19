import { matchQuery, onlineManager } from '@tanstack/react-query';

import { alertKeys } from '@/api/alerts';
import { subscribeToResume } from '@/api/connectivity';
import { queryClient } from '@/api/queryClient';
import { fetchTransactions, TRANSACTION_BATCH_SIZE, transactionKeys } from '@/api/transactions';
import { createTaskQueue } from '@/utils/taskQueue';

import { removeFeedRows } from './eviction';
import { listOfflineTransactionIds } from './retention';

function isUncached(transactionId: string): boolean {
  return queryClient.getQueryData(transactionKeys.byId(transactionId)) === undefined;
}

async function prefetchReceipts(): Promise<void> {
  const missingIds = listOfflineTransactionIds().filter(isUncached);
  while (missingIds.length > 0 && onlineManager.isOnline()) {
    const batchIds = missingIds.splice(0, TRANSACTION_BATCH_SIZE);
    for (const transaction of await fetchTransactions(batchIds)) {
      if (isUncached(transaction.id)) queryClient.setQueryData(transactionKeys.byId(transaction.id), transaction);
    }
    // The server omits a transaction where it would answer a single request with 404.
    const omittedIds = batchIds.filter(isUncached);
    removeFeedRows((alert) => omittedIds.includes(alert.transaction_id));
  }
}

/** Keeps the receipts of the newest feed rows cached, for offline use. Returns the function that stops. */
export function startReceiptPrefetch(): () => void {
  const enqueueTask = createTaskQueue();
  function schedulePrefetch(): void {
    // A failed batch is requested again on the next feed update, reconnect or foreground.
    enqueueTask(prefetchReceipts).catch(() => undefined);
  }

  schedulePrefetch();
  const unsubscribeResume = subscribeToResume(schedulePrefetch);
  const unsubscribeCache = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && matchQuery({ queryKey: alertKeys.feeds }, event.query)) schedulePrefetch();
  });
  return () => {
    unsubscribeResume();
    unsubscribeCache();
  };
}
