import { useNavigation } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { alertKeys } from '@/api/alerts';
import { queryClient } from '@/api/queryClient';
import { useLiveFeedStore } from '@/store/liveFeedStore';
import type { FeedFilters } from '@/utils/feed/filters';

import { reloadFeed } from './useAlertFeed';

export const LONG_BACKGROUND_MS = 15 * 60_000;

/**
 * Reloads a cached feed when the user has no reading position to lose: on a cold start, on a change of filters, and, if
 * `isAtTop`, after a long background or missed events. In every other case the pill offers the reload.
 * Returns a function that cancels such a reload.
 */
export function useFeedCatchUp(filters: FeedFilters, isAtTop: () => boolean): () => void {
  const navigation = useNavigation();
  const hasMissedEvents = useLiveFeedStore((state) => state.hasMissedEvents);
  const isReloading = useRef(false);

  const reloadCachedFeed = useEffectEvent(async () => {
    if (!onlineManager.isOnline() || !queryClient.getQueryData(alertKeys.feed(filters))) return;
    isReloading.current = true;
    await reloadFeed(filters);
    isReloading.current = false;
  });
  const reloadUnlessReading = useEffectEvent(() => {
    if (navigation.isFocused() && isAtTop()) void reloadCachedFeed();
  });

  useEffect(() => {
    void reloadCachedFeed();
  }, [filters]);

  useEffect(() => {
    if (hasMissedEvents) reloadUnlessReading();
  }, [hasMissedEvents]);

  useEffect(() => {
    let lastChangeAt = Date.now();
    return focusManager.subscribe((isForeground) => {
      if (isForeground && Date.now() - lastChangeAt >= LONG_BACKGROUND_MS) reloadUnlessReading();
      lastChangeAt = Date.now();
    });
  }, []);

  return () => {
    if (isReloading.current) void queryClient.cancelQueries({ queryKey: alertKeys.feed(filters), exact: true });
  };
}
