import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { flattenPages } from '@/api/pagination';
import type { Alert } from '@/api/types';
import { DayList } from '@/components/ui/DayList';
import { Fill } from '@/components/ui/Layout';
import { reloadFeed, useAlertFeed } from '@/hooks/feed/useAlertFeed';
import { useAlertStream } from '@/hooks/feed/useAlertStream';
import { useFeedCatchUp } from '@/hooks/feed/useFeedCatchUp';
import { useRowLayout } from '@/hooks/useRowLayout';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useFilterStore } from '@/store/filterStore';
import { showToast } from '@/store/toastStore';
import type { DayListEntry } from '@/utils/groupByDay';
import { getStoreDate } from '@/utils/storeTime';

import { AlertRow } from './AlertRow';
import { CAUGHT_UP_NOTICE_PADDING, CaughtUpNotice } from './CaughtUpNotice';
import { FeedEmptyState } from './FeedEmptyState';
import { FeedSkeleton } from './FeedSkeleton';
import { NewAlertsPill } from './NewAlertsPill';

const MAX_TOP_OFFSET_POINTS = 40;

function getAlertDate(alert: Alert): string {
  return getStoreDate(alert.raised_at, alert.raised_at_zone);
}

/** The live feed. It is on the first tab, which stays mounted, so its stream serves the whole session. */
export function AlertList(): ReactElement {
  const { t } = useTranslation();
  const { contentPadding } = useTabBarLayout();
  const noticePadding = CAUGHT_UP_NOTICE_PADDING[useRowLayout().isLargeText ? 'largeText' : 'regularText'];
  const filters = useFilterStore((state) => state.filters);
  const query = useAlertFeed(filters);
  const alerts = useMemo(() => flattenPages(query.data), [query.data]);
  const listRef = useRef<FlashListRef<DayListEntry<Alert>>>(null);
  const isQueue = filters.view === 'toReview';

  useScrollToTop(listRef);
  useAlertStream(filters, query.data?.pages[0]);
  const cancelCatchUp = useFeedCatchUp(
    filters,
    () => (listRef.current?.getAbsoluteLastScrollOffset() ?? 0) <= MAX_TOP_OFFSET_POINTS,
  );

  async function handlePillPress(): Promise<void> {
    const { isError } = await reloadFeed(filters);
    if (isError) showToast(t('common.errors.refresh'), 'error');
    else listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Fill>
      <DayList
        // Other filters start a new list, at the top.
        key={hashKey([filters])}
        ref={listRef}
        testID="alert-list"
        query={query}
        items={alerts}
        getDate={getAlertDate}
        renderRow={(alert) => <AlertRow alert={alert} />}
        refresh={() => reloadFeed(filters)}
        onScrollBeginDrag={cancelCatchUp}
        skeleton={<FeedSkeleton />}
        emptyState={<FeedEmptyState filters={filters} />}
        bottomPadding={contentPadding + (isQueue ? noticePadding : 0)}
      />
      <NewAlertsPill onPress={handlePillPress} />
      {isQueue && alerts.length > 0 && <CaughtUpNotice filters={filters} alerts={alerts} />}
    </Fill>
  );
}
