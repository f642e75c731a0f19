import { useEffect, useMemo } from 'react';

import { flattenPages } from '@/api/pagination';
import type { Alert } from '@/api/types';
import { useFilterStore } from '@/store/filterStore';
import { useLiveFeedStore } from '@/store/liveFeedStore';
import { hasReadyClip, listAlertsAfter } from '@/utils/feed/reviewQueue';

import { useAlertCount } from './useAlertCount';
import { useAlertFeed } from './useAlertFeed';

const RETRY_DELAY_MS = 5000;

export interface ReviewQueue {
  /** The first alert of the feed's next transaction that has a ready clip. */
  nextAlert: Alert | undefined;
  /** True while `nextAlert` is undefined only because more of the feed has to load. */
  isLoading: boolean;
  /** The alerts with a ready clip that follow the transaction. */
  remainingCount: number;
  /** True when the counts are lower bounds. */
  isCountCapped: boolean;
  /** The feed's alerts that the queue skips because they have no ready clip. */
  noVideoCount: number;
}

/** Follows the feed from `transactionId`, under the current filters, and loads further pages as needed. */
export function useReviewQueue(transactionId: string): ReviewQueue {
  const filters = useFilterStore((state) => state.filters);
  const newAlertCount = useLiveFeedStore((state) => state.newAlertIds.size);
  const { data, isPending, hasNextPage, fetchStatus, isFetchNextPageError, fetchNextPage } = useAlertFeed(filters);
  const totals = useAlertCount(filters);

  const loadedRows = useMemo(() => {
    const isQueued = (alert: Alert): boolean => filters.view === 'all' || alert.status === 'new';
    const alerts = flattenPages(data);
    const queuedAlerts = alerts.filter(isQueued);
    const readyCount = queuedAlerts.filter(hasReadyClip).length;
    const remainingAlerts = listAlertsAfter(alerts, transactionId).filter(isQueued).filter(hasReadyClip);
    return { readyCount, noVideoCount: queuedAlerts.length - readyCount, remainingAlerts };
  }, [data, filters.view, transactionId]);

  const nextAlert = loadedRows.remainingAlerts[0];
  const needsNextPage = nextAlert === undefined && hasNextPage;
  useEffect(() => {
    if (!needsNextPage || fetchStatus !== 'idle') return undefined;
    const timer = setTimeout(() => void fetchNextPage(), isFetchNextPageError ? RETRY_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [data, needsNextPage, fetchStatus, isFetchNextPageError, fetchNextPage]);

  // The server's totals cover the loaded rows, the unloaded pages, and the new alerts that precede the first row.
  const serverCounts = hasNextPage ? totals : undefined;
  const unloadedCount = serverCounts
    ? Math.max(serverCounts.count - serverCounts.no_video_count - loadedRows.readyCount - newAlertCount, 0)
    : 0;
  return {
    nextAlert,
    isLoading: isPending || needsNextPage,
    remainingCount: loadedRows.remainingAlerts.length + unloadedCount,
    isCountCapped: hasNextPage && (totals?.is_capped ?? true),
    noVideoCount: serverCounts?.no_video_count ?? loadedRows.noVideoCount,
  };
}
