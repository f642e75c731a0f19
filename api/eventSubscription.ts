import { waitForDelay } from '@/utils/waitForDelay';

import { fetchEventPage, readEventStream, type EventStreamOptions } from './events';
import type { StreamEventPage } from './types';

export const POLL_INTERVAL_MS = 5000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** The jitter spreads out the reconnections that follow a server restart. */
function computeBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * (1 - Math.random() / 2);
}

/**
 * Passes each event after `afterEventId` to `onPage` once and in order, until `signal` aborts.
 * It reconnects the stream with exponential backoff, and polls whenever the stream isn't delivering messages.
 */
export function subscribeToEvents({ token, afterEventId, signal, onPage }: EventStreamOptions): void {
  let lastEventId = afterEventId;
  let isStreaming = false;
  let failureCount = 0;

  // A poll and a new connection may overlap, and then return the same events.
  function deliverPage(page: StreamEventPage): void {
    if (signal.aborted) return;
    const items = page.items.filter((event) => page.refetch_required || event.id > lastEventId);
    lastEventId = page.refetch_required ? page.last_event_id : Math.max(lastEventId, page.last_event_id);
    onPage({ ...page, items, last_event_id: lastEventId });
  }

  function handleStreamPage(page: StreamEventPage): void {
    isStreaming = true;
    failureCount = 0;
    deliverPage(page);
  }

  async function runStream(): Promise<void> {
    while (!signal.aborted) {
      // Every failure is retried. A refused session is detected by the next poll, through the HTTP client.
      await readEventStream({ token, afterEventId: lastEventId, signal, onPage: handleStreamPage }).catch(() => null);
      isStreaming = false;
      await waitForDelay(computeBackoffMs(failureCount++), signal);
    }
  }

  async function runPolling(): Promise<void> {
    let hasMore = false;
    while (!signal.aborted) {
      if (!hasMore) await waitForDelay(POLL_INTERVAL_MS, signal);
      const page = isStreaming ? null : await fetchEventPage(lastEventId, signal).catch(() => null);
      if (page) deliverPage(page);
      hasMore = page?.has_more ?? false;
    }
  }

  void runStream();
  void runPolling();
}
