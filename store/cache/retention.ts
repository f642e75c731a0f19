import { hashKey, type InfiniteData, type Query } from '@tanstack/react-query';

import { alertKeys } from '@/api/alerts';
import { flattenPages } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import { transactionKeys } from '@/api/transactions';
import type { AlertPage } from '@/api/types';
import { DEFAULT_FILTERS } from '@/utils/feed/filters';

const OFFLINE_ROW_COUNT = 200;

/** How many queries are kept for each root key. At the storage size limit, later roots are dropped first. */
export const QUERY_LIMITS = {
  account: 1,
  alertCount: 12,
  alerts: 6,
  reviews: 4,
  evidence: 1,
  alert: 50,
  transaction: 300,
};

/** Returns the transaction ids of the newest cached feed rows, newest first. */
export function listOfflineTransactionIds(): string[] {
  const alerts = queryClient
    .getQueriesData<InfiniteData<AlertPage>>({ queryKey: alertKeys.feeds })
    .flatMap(([, feed]) => flattenPages(feed).slice(0, OFFLINE_ROW_COUNT));
  const newestAlerts = [...new Map(alerts.map((alert) => [alert.id, alert])).values()]
    .sort((left, right) => Date.parse(right.raised_at) - Date.parse(left.raised_at))
    .slice(0, OFFLINE_ROW_COUNT);
  return [...new Set(newestAlerts.map((alert) => alert.transaction_id))];
}

/** Splits the cached queries at `QUERY_LIMITS`. What a cold start shows ranks first, then the most recently updated. */
export function partitionQueries(): { retainedQueries: Query[]; excessQueries: Query[] } {
  const pinnedKeys = [alertKeys.feed(DEFAULT_FILTERS), ...listOfflineTransactionIds().map(transactionKeys.byId)];
  const pinnedHashes = new Set(pinnedKeys.map(hashKey));
  const getPriority = (query: Query): number => Number(pinnedHashes.has(query.queryHash));

  const retainedQueries: Query[] = [];
  const excessQueries: Query[] = [];
  for (const [rootKey, limit] of Object.entries(QUERY_LIMITS)) {
    const queries = queryClient
      .getQueryCache()
      .findAll({ queryKey: [rootKey] })
      .sort(
        (left, right) => getPriority(right) - getPriority(left) || right.state.dataUpdatedAt - left.state.dataUpdatedAt,
      );
    retainedQueries.push(...queries.slice(0, limit));
    excessQueries.push(...queries.slice(limit));
  }
  return { retainedQueries, excessQueries };
}
