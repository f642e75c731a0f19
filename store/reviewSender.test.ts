import { onlineManager } from '@tanstack/react-query';

import { buildReview } from '@/testing/builders';
import { mockApi } from '@/testing/mockApi';

import { enqueueReviews, usePendingReviewsStore } from './pendingReviewsStore';
import { startReviewSender } from './reviewSender';
import { useSessionStore } from './sessionStore';

const WATCHED_AT = '2027-01-09T20:46:00.000Z';

const setUser = (userId) => useSessionStore.setState({ session: { token: 'token', userId } });
const listSentReviews = () => mockApi.history.post.map(({ data }) => JSON.parse(data));
const listPendingAlertIds = () => usePendingReviewsStore.getState().reviews.map(({ alertId }) => alertId);
let stopSender;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(WATCHED_AT) });
  setUser('user-1');
  stopSender = startReviewSender();
});

afterEach(() => {
  stopSender();
  jest.useRealTimers();
});

it('sends a review that was queued twice offline once on reconnect, with the time of watching', async () => {
  mockApi.onPost('/reviews').reply(200, buildReview());
  onlineManager.setOnline(false);
  enqueueReviews(['alert-1']);
  await jest.advanceTimersByTimeAsync(45_000);
  enqueueReviews(['alert-1']);
  expect(listSentReviews()).toEqual([]);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentReviews()).toEqual([{ alert_id: 'alert-1', reviewed_at: WATCHED_AT }]);
  expect(listPendingAlertIds()).toEqual([]);
});

it.each([
  [500, 'internal_error', ['alert-1']],
  [404, undefined, ['alert-1']],
  [404, 'not_found', []],
])('after %d %s for the first of two reviews, keeps %j', async (status, code, expected) => {
  mockApi.onPost('/reviews').replyOnce(status, { code }).onPost('/reviews').reply(200, buildReview());

  enqueueReviews(['alert-1', 'alert-2']);
  await jest.advanceTimersByTimeAsync(0);

  expect(listPendingAlertIds()).toEqual(expected);
});

it('retries after a timeout', async () => {
  mockApi.onPost('/reviews').timeoutOnce().onPost('/reviews').reply(200, buildReview());

  enqueueReviews(['alert-1']);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(listSentReviews()).toHaveLength(2);
  expect(listPendingAlertIds()).toEqual([]);
});

it('stops sending when another user signs in between two reviews', async () => {
  mockApi.onPost('/reviews').reply(() => {
    setUser('user-2');
    return [200, buildReview()];
  });

  enqueueReviews(['alert-1', 'alert-2']);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentReviews()).toHaveLength(1);
  expect(listPendingAlertIds()).toEqual(['alert-2']);
});
