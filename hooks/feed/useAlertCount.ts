import { useQuery } from '@tanstack/react-query';

import { alertKeys, fetchAlertCount } from '@/api/alerts';
import type { AlertCount } from '@/api/types';
import type { FeedFilters } from '@/utils/feed/filters';

export function useAlertCount(filters: FeedFilters): AlertCount | undefined {
  return useQuery({ queryKey: alertKeys.count(filters), queryFn: () => fetchAlertCount(filters) }).data;
}
