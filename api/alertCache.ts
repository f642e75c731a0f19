import type { InfiniteData } from '@tanstack/react-query';

import { matchesFilters, toFilterParams, type FeedFilters } from '@/utils/feed/filters';

import { accountKey } from './account';
import { alertKeys } from './alerts';
import { flattenPages } from './pagination';
import { queryClient } from './queryClient';
import { reviewKeys } from './reviews';
import { transactionKeys } from './transactions';
import type { Account, Alert, AlertCount, AlertPage, Transaction } from './types';

type Feed = InfiniteData<AlertPage>;

function mapPages(feed: Feed, mapItems: (alerts: Alert[]) => Alert[]): Feed {
  return { ...feed, pages: feed.pages.map((page) => ({ ...page, items: mapItems(page.items) })) };
}

/** Returns the rows of every cached feed. */
export function listCachedAlerts(): Alert[] {
  return queryClient.getQueriesData<Feed>({ queryKey: alertKeys.feeds }).flatMap(([, feed]) => flattenPages(feed));
}

/** Merges each patch into the row with its id, in every cached feed. Other rows keep their identity. */
export function patchFeedRows(patchesByAlertId: Map<string, Partial<Alert>>): void {
  function patchAlert(alert: Alert): Alert {
    return patchesByAlertId.has(alert.id) ? { ...alert, ...patchesByAlertId.get(alert.id) } : alert;
  }
  function patchFeed(feed: Feed | undefined): Feed | undefined {
    if (!feed || !flattenPages(feed).some((alert) => patchesByAlertId.has(alert.id))) return undefined;
    return mapPages(feed, (alerts) => alerts.map(patchAlert));
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey: alertKeys.feeds })) {
    const applyPatches = (): unknown => queryClient.setQueryData<Feed>(query.queryKey, patchFeed);
    applyPatches();
    // A fetch in progress overwrites the cache with the pages that it started from.
    if (query.state.fetchStatus !== 'idle') void Promise.allSettled([query.promise]).then(applyPatches);
  }
}

export function markFeedRowsReviewed(alertIds: string[]): void {
  patchFeedRows(new Map(alertIds.map((alertId) => [alertId, { status: 'reviewed' }])));
}

export function removeReviewedRows(filters: FeedFilters): void {
  queryClient.setQueryData<Feed>(
    alertKeys.feed(filters),
    (feed) => feed && mapPages(feed, (alerts) => alerts.filter((alert) => alert.status === 'new')),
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

/** Applies the user's own review to the cached feeds, transactions and counts, before the server has recorded it. */
export function markAlertsReviewed(alertIds: string[]): void {
  markFeedRowsReviewed(alertIds);
  for (const [queryKey, transaction] of queryClient.getQueriesData<Transaction>({ queryKey: transactionKeys.all })) {
    const changedAlerts = transaction?.alerts.filter((alert) => alert.status === 'new' && alertIds.includes(alert.id));
    if (!transaction || !changedAlerts?.length) continue;
    queryClient.setQueryData<Transaction>(queryKey, {
      ...transaction,
      alerts: transaction.alerts.map((alert) =>
        changedAlerts.includes(alert) ? { ...alert, status: 'reviewed' } : alert,
      ),
    });
    subtractFromCounts(changedAlerts);
  }
}

/** Refetches what a recorded review of `transactionId` changes, except the feeds, whose rows must not move. */
export function refreshAfterReview(transactionId: string): void {
  for (const queryKey of [alertKeys.counts, reviewKeys.all, transactionKeys.byId(transactionId)]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
