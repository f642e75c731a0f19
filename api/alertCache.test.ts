import { buildAlert, buildTransaction, TRANSACTION_ID } from '@/testing/builders';
import { DEFAULT_FILTERS, type FeedFilters } from '@/utils/feed/filters';

import { applyOwnReview } from './alertCache';
import { alertKeys } from './alerts';
import { queryClient } from './queryClient';
import { transactionKeys } from './transactions';

const alert = buildAlert({ type: 'void', raised_at: new Date().toISOString() });
const transactionKey = transactionKeys.byId(TRANSACTION_ID);

beforeEach(() => void queryClient.setQueryData(transactionKey, buildTransaction({ alerts: [alert] })));

function cacheCount(filters: Partial<FeedFilters>) {
  const queryKey = alertKeys.count({ ...DEFAULT_FILTERS, view: 'toReview', ...filters });
  queryClient.setQueryData(queryKey, { count: 3, no_video_count: 0, is_capped: false });
  return queryKey;
}

it('marks the alert in its cached transaction', () => {
  applyOwnReview([alert]);

  expect(queryClient.getQueryData(transactionKey)).toMatchObject({ alerts: [{ status: 'reviewed' }] });
});

it('subtracts only the alerts that were new from the count', () => {
  const queryKey = cacheCount({});

  applyOwnReview([alert, { ...alert, id: 'reviewed-by-colleague', status: 'reviewed' }]);

  expect(queryClient.getQueryData(queryKey)).toMatchObject({ count: 2 });
});

it('leaves a count whose filters exclude the alert', () => {
  const queryKey = cacheCount({ types: ['refund'] });

  applyOwnReview([alert]);

  expect(queryClient.getQueryData(queryKey)).toMatchObject({ count: 3 });
});
