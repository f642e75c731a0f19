import { toFilterParams, type FeedFilters } from '@/utils/feed/filters';

import { loadStores } from './account';
import { httpClient } from './httpClient';
import type { Alert, AlertCount, AlertPage } from './types';

// A key holds the date preset instead of its dates, so that a persisted feed is found on a later day.
export const alertKeys = {
  feeds: ['alerts'] as const,
  feed: (filters: FeedFilters) => ['alerts', filters] as const,
  counts: ['alertCount'] as const,
  count: (filters: FeedFilters) => ['alertCount', filters] as const,
  byId: (alertId: string) => ['alert', alertId] as const,
};

export async function fetchAlertPage(filters: FeedFilters, cursor: string | null): Promise<AlertPage> {
  const params = { ...toFilterParams(filters, await loadStores()), cursor };
  const response = await httpClient.get<AlertPage>('/alerts', { params });
  return response.data;
}

export async function fetchAlertCount(filters: FeedFilters): Promise<AlertCount> {
  const params = toFilterParams(filters, await loadStores());
  const response = await httpClient.get<AlertCount>('/alerts/count', { params });
  return response.data;
}

export async function fetchAlert(alertId: string): Promise<Alert> {
  const response = await httpClient.get<Alert>(`/alerts/${encodeURIComponent(alertId)}`);
  return response.data;
}
