import { waitForDelay } from '@/utils/waitForDelay';

import { listCachedAlerts, patchFeedRows } from './alertCache';
import { alertKeys } from './alerts';
import { queryClient } from './queryClient';
import { fetchTransactions, TRANSACTION_BATCH_SIZE, transactionKeys } from './transactions';
import type { StreamEvent } from './types';

const MIN_REFETCH_INTERVAL_MS = 1000;
const RETRY_DELAY_MS = 5000;

function collectTransactionIds(records: { transaction_id: string }[]): Set<string> {
  return new Set(records.map((record) => record.transaction_id));
}

async function invalidateAffectedQueries(events: StreamEvent[]): Promise<void> {
  const transactionIds = collectTransactionIds(events);
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: alertKeys.counts }),
    queryClient.invalidateQueries({
      queryKey: transactionKeys.all,
      predicate: ({ queryKey }) => transactionIds.has(String(queryKey[1])),
    }),
  ]);
}

/** A clip_updated event has only ids, so the rows' clip fields come from their transactions. */
async function refetchRowClips(clipEvents: StreamEvent[]): Promise<void> {
  if (clipEvents.length === 0) return;
  const cachedIds = collectTransactionIds(listCachedAlerts());
  const transactionIds = [...collectTransactionIds(clipEvents)].filter((id) => cachedIds.has(id));
  while (transactionIds.length > 0) {
    const transactions = await fetchTransactions(transactionIds.splice(0, TRANSACTION_BATCH_SIZE));
    const alerts = transactions.flatMap((transaction) => transaction.alerts);
    patchFeedRows(
      new Map(
        alerts.map(({ id, clip_id, clip_status, thumbnail_url }) => [id, { clip_id, clip_status, thumbnail_url }]),
      ),
    );
  }
}

/**
 * Returns a function that refetches the data that its events changed. Events that arrive during a refetch are combined
 * into the next one, so the request rate doesn't grow with the event rate.
 */
export function createEventRefetcher(signal: AbortSignal): (events: StreamEvent[]) => void {
  const pendingEvents: StreamEvent[] = [];
  let isRunning = false;

  async function processPendingEvents(): Promise<void> {
    isRunning = true;
    while (pendingEvents.length > 0 && !signal.aborted) {
      const events = pendingEvents.splice(0);
      const clipEvents = events.filter((event) => event.type === 'clip_updated');
      try {
        await Promise.all([invalidateAffectedQueries(events), refetchRowClips(clipEvents)]);
        await waitForDelay(MIN_REFETCH_INTERVAL_MS, signal);
      } catch {
        pendingEvents.push(...clipEvents);
        await waitForDelay(RETRY_DELAY_MS, signal);
      }
    }
    isRunning = false;
  }

  return (events) => {
    pendingEvents.push(...events);
    if (!isRunning) void processPendingEvents();
  };
}
