import { buildAlert, buildTransaction, TRANSACTION_ID } from '@/testing/builders';
import { DEFAULT_FILTERS, type FeedFilters } from '@/utils/feed/filters';

import { markAlertsReviewed } from './alertCache';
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
  markAlertsReviewed([alert.id]);

  expect(queryClient.getQueryData(transactionKey)).toMatchObject({ alerts: [{ status: 'reviewed' }] });
});

it('subtracts an alert from the count once, however often it is reviewed', () => {
  const queryKey = cacheCount({});

  markAlertsReviewed([alert.id]);
  markAlertsReviewed([alert.id]);

  expect(queryClient.getQueryData(queryKey)).toMatchObject({ count: 2 });
});

it('leaves a count whose filters exclude the alert', () => {
  const queryKey = cacheCount({ types: ['refund'] });

  markAlertsReviewed([alert.id]);

  expect(queryClient.getQueryData(queryKey)).toMatchObject({ count: 3 });
});
