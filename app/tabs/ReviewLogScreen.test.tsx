import { fireEvent, screen } from '@testing-library/react-native';

import type { Review } from '@/api/types';
import { buildAccount, buildReview } from '@/testing/builders';
import { mockApi } from '@/testing/mockApi';
import { renderTab } from '@/testing/renderFeed';

import { ReviewLogScreen } from './ReviewLogScreen';

function renderReviewLog(listReviews: (params: Record<string, string>) => Review[]) {
  mockApi.onGet('/me').reply(200, buildAccount());
  mockApi.onGet('/reviews').reply(({ params }) => [200, { items: listReviews(params), next_cursor: null }]);
  renderTab(ReviewLogScreen);
}

it('opens the transaction of an entry, focused on its alert', async () => {
  renderReviewLog(() => [buildReview({ transaction_id: 'transaction-7', alert_id: 'alert-7' })]);

  fireEvent.press(await screen.findByText('Robin Park'));

  expect(await screen.findByText('{"transactionId":"transaction-7","alertId":"alert-7"}')).toBeOnTheScreen();
});

it('explains that the transaction of an entry was deleted', async () => {
  renderReviewLog(() => [buildReview({ transaction_deleted: true })]);

  fireEvent.press(await screen.findByText('Robin Park'));

  expect(screen.getByText('The store system has deleted this transaction.')).toBeOnTheScreen();
});

it('requests only the user\'s reviews under "Mine"', async () => {
  renderReviewLog(({ scope }) => (scope === 'mine' ? [] : [buildReview()]));
  await screen.findByText('Robin Park');

  fireEvent.press(screen.getByText('Mine'));

  expect(await screen.findByText('You haven’t reviewed any alerts yet')).toBeOnTheScreen();
});

it('offers all dates when a date filter matches nothing', async () => {
  renderReviewLog(({ from }) => (from ? [] : [buildReview()]));
  await screen.findByText('Robin Park');
  fireEvent.press(screen.getByLabelText('Dates'));
  fireEvent.press(await screen.findByText('Last 7 days'));

  fireEvent.press(await screen.findByText('Show all dates'));

  expect(await screen.findByText('Robin Park')).toBeOnTheScreen();
});

it('tells apart the two 1:30 AM of the day that daylight saving time ends', async () => {
  renderReviewLog(() => [
    buildReview({ reviewed_at: '2026-11-01T07:30:00Z' }),
    buildReview({
      reviewed_at: '2026-11-01T06:30:00Z',
      reviewed_at_zone: { abbreviation: 'CDT', utc_offset_minutes: -300 },
    }),
  ]);

  expect(await screen.findByText(/1:30 AM CST$/)).toBeOnTheScreen();
  expect(screen.getByText(/1:30 AM CDT$/)).toBeOnTheScreen();
});
