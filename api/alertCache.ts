import type { InfiniteData } from '@tanstack/react-query';

import { matchesFilters, toFilterParams, type FeedFilters } from '@/utils/feed/filters';

import { accountKey } from './account';
import { alertKeys } from './alerts';
import { flattenPages, mapPageItems } from './pagination';
import { queryClient } from './queryClient';
import { reviewKeys } from './reviews';
import { transactionKeys } from './transactions';
import type { Account, Alert, AlertCount, AlertPage, Transaction } from './types';

type Feed = InfiniteData<AlertPage>;

/** Changed fields, by alert id. */
type AlertPatches = Map<string, Partial<Alert>>;

/** An alert without a patch keeps its identity, so its row doesn't re-render. */
function patchAlerts(alerts: Alert[], patches: AlertPatches): Alert[] {
  return alerts.map((alert) => (patches.has(alert.id) ? { ...alert, ...patches.get(alert.id) } : alert));
}

/** Returns the rows of every cached feed. */
export function listCachedAlerts(): Alert[] {
  return queryClient.getQueriesData<Feed>({ queryKey: alertKeys.feeds }).flatMap(([, feed]) => flattenPages(feed));
}

export function patchFeedRows(patches: AlertPatches): void {
  function patchFeed(feed: Feed | undefined): Feed | undefined {
    if (!flattenPages(feed).some((alert) => patches.has(alert.id))) return undefined;
    return mapPageItems(feed, (alerts) => patchAlerts(alerts, patches));
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey: alertKeys.feeds })) {
    const applyPatches = (): unknown => queryClient.setQueryData<Feed>(query.queryKey, patchFeed);
    applyPatches();
    // A fetch in progress overwrites the cache with the pages that it started from.
    if (query.state.fetchStatus !== 'idle') void Promise.allSettled([query.promise]).then(applyPatches);
  }
}

export function removeReviewedRows(filters: FeedFilters): void {
  queryClient.setQueryData<Feed>(alertKeys.feed(filters), (feed) =>
    mapPageItems(feed, (alerts) => alerts.filter((alert) => alert.status === 'new')),
  );
}

function subtractFromCounts(reviewedAlerts: Alert[]): void {
  const stores = queryClient.getQueryData<Account>(accountKey)?.stores ?? [];
  for (const [queryKey, counts] of queryClient.getQueriesData<AlertCount>({ queryKey: alertKeys.counts })) {
    const filters = queryKey[1] as FeedFilters;
    if (!counts || counts.is_capped || filters.view !== 'toReview') continue;
    const params = toFilterParams(filters, stores);
    const reviewedCount = reviewedAlerts.filter((alert) => matchesFilters(alert, params)).length;
    queryClient.setQueryData(queryKey, { ...counts, count: Math.max(counts.count - reviewedCount, 0) });
  }
}

/** Marks `alertIds` reviewed in the cached feeds and transactions. */
export function markAlertsReviewed(alertIds: string[]): void {
  const patches: AlertPatches = new Map(alertIds.map((alertId) => [alertId, { status: 'reviewed' }]));
  patchFeedRows(patches);
  queryClient.setQueriesData<Transaction>({ queryKey: transactionKeys.all }, (transaction) => {
    if (!transaction?.alerts.some((alert) => alert.status === 'new' && patches.has(alert.id))) return undefined;
    return { ...transaction, alerts: patchAlerts(transaction.alerts, patches) };
  });
}

/** Applies the user's own review of `alerts` to the cache and its counts, before the server has recorded it. */
export function applyOwnReview(alerts: Alert[]): void {
  markAlertsReviewed(alerts.map((alert) => alert.id));
  subtractFromCounts(alerts);
}

/** Refetches what a recorded review of `transactionId` changes, except the feeds, whose rows must not move. */
export function refreshAfterReview(transactionId: string): void {
  for (const queryKey of [alertKeys.counts, reviewKeys.all, transactionKeys.byId(transactionId)]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
