import { alertKeys } from '@/api/alerts';
import { flattenPages } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import type { Alert } from '@/api/types';
import { DEFAULT_FILTERS } from '@/utils/feed/filters';

const PAGE_SIZE = 50;

/** Puts `alerts` in the query cache, as the pages of the default feed. */
export function setCachedFeed(alerts: Alert[]) {
  const pages = Array.from({ length: Math.ceil(alerts.length / PAGE_SIZE) }, (_, index) => ({
    items: alerts.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
  }));
  queryClient.setQueryData(alertKeys.feed(DEFAULT_FILTERS), { pages, pageParams: pages.map(() => null) });
}

export function getCachedFeed() {
  return flattenPages(queryClient.getQueryData(alertKeys.feed(DEFAULT_FILTERS)));
}
