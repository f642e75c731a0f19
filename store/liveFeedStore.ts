import { create } from 'zustand';

import type { StreamEventPage } from '@/api/types';
import { matchesFilters, type FilterParams } from '@/utils/feed/filters';

// Bounds the memory of a feed that is left open. The pill reads "999+" well before this.
const MAX_NEW_ALERT_COUNT = 5000;

/** What the stream has reported since the feed's first page was read. */
interface LiveFeedState {
  lastEventId: number;
  /** The created alerts that match the feed's filters and aren't on its first page. */
  newAlertIds: ReadonlySet<string>;
  /** True when the server has pruned events that the app never received, so only a reload brings the feed up to date. */
  hasMissedEvents: boolean;
}

export const useLiveFeedStore = create<LiveFeedState>(() => ({
  lastEventId: 0,
  newAlertIds: new Set(),
  hasMissedEvents: false,
}));

export function resetLiveFeed(lastEventId: number): void {
  useLiveFeedStore.setState({ ...useLiveFeedStore.getInitialState(), lastEventId });
}

/** `listedAlertIds` is needed because the server reads a page's last_event_id before its rows. */
export function recordEvents(page: StreamEventPage, params: FilterParams, listedAlertIds: string[]): void {
  useLiveFeedStore.setState((state) => {
    const newAlertIds = new Set(state.newAlertIds);
    for (const { type, store_id, alert } of page.items) {
      if (!alert || listedAlertIds.includes(alert.id)) continue;
      const isNewMatch = type === 'alert_created' && matchesFilters({ ...alert, store_id }, params);
      if (isNewMatch && newAlertIds.size < MAX_NEW_ALERT_COUNT) newAlertIds.add(alert.id);
      if (type === 'alert_reviewed' && params.status === 'new') newAlertIds.delete(alert.id);
    }
    return {
      lastEventId: page.last_event_id,
      newAlertIds,
      hasMissedEvents: state.hasMissedEvents || page.refetch_required,
    };
  });
}
