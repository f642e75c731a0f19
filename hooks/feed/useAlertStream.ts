import { useEffect, useEffectEvent } from 'react';

import { markAlertsReviewed } from '@/api/alertCache';
import { runWhileActive } from '@/api/connectivity';
import { createEventRefetcher } from '@/api/eventRefetcher';
import { subscribeToEvents } from '@/api/eventSubscription';
import type { AlertPage, StreamEventPage } from '@/api/types';
import { useStores } from '@/hooks/useStores';
import { recordEvents, resetLiveFeed, useLiveFeedStore } from '@/store/liveFeedStore';
import { useSessionStore } from '@/store/sessionStore';
import { toFilterParams, type FeedFilters } from '@/utils/feed/filters';

/**
 * Applies the events that follow `firstPage` to the "N new" count, the cached rows, the counts and the transactions.
 * Each first page starts a subscription at its own last_event_id, so no event falls between a page and the stream.
 */
export function useAlertStream(filters: FeedFilters, firstPage: AlertPage | undefined): void {
  const token = useSessionStore((state) => state.session?.token);
  const stores = useStores();
  const initialEventId = firstPage?.last_event_id;

  const applyEvents = useEffectEvent((page: StreamEventPage) => {
    recordEvents(page, toFilterParams(filters, stores), firstPage?.items.map((alert) => alert.id) ?? []);
    const reviewedIds = page.items.flatMap(({ alert }) => (alert?.status === 'reviewed' ? [alert.id] : []));
    if (reviewedIds.length > 0) markAlertsReviewed(reviewedIds);
  });

  useEffect(() => {
    resetLiveFeed(initialEventId ?? 0);
    if (token === undefined || initialEventId === undefined) return undefined;

    const refetchController = new AbortController();
    const refetchChangedData = createEventRefetcher(refetchController.signal);
    const stopSubscription = runWhileActive((signal) =>
      subscribeToEvents({
        token,
        signal,
        afterEventId: useLiveFeedStore.getState().lastEventId,
        onPage: (page) => {
          applyEvents(page);
          refetchChangedData(page.items);
        },
      }),
    );
    return () => {
      stopSubscription();
      refetchController.abort();
    };
  }, [token, filters, initialEventId]);
}
