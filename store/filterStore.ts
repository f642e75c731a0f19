import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { DEFAULT_FILTERS, type FeedFilters } from '@/utils/feed/filters';

import { useSessionStore } from './sessionStore';

export const useFilterStore = create<{ filters: FeedFilters }>(() => ({ filters: DEFAULT_FILTERS }));

/** Merges `changes` into the filters. Equal filters keep their identity, so that the feed doesn't reload. */
export function setFilters(changes: Partial<FeedFilters>): void {
  useFilterStore.setState(({ filters }) => ({ filters: replaceEqualDeep(filters, { ...filters, ...changes }) }));
}

/** Restores the defaults, and keeps the "All / To review" switch. */
export function clearFilters(): void {
  setFilters({ ...DEFAULT_FILTERS, view: useFilterStore.getState().filters.view });
}

// Filters name cashiers and stores, which the next user may have no access to.
useSessionStore.subscribe(({ session }) => {
  if (!session) setFilters(DEFAULT_FILTERS);
});
