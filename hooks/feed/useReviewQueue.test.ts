import { renderHook, waitFor } from '@testing-library/react-native';

import type { Alert } from '@/api/types';
import { setFilters } from '@/store/filterStore';
import { mockApi } from '@/testing/mockApi';
import { buildAlertPage, buildNamedAlert, mockFeedApi } from '@/testing/renderFeed';
import { createWrapper } from '@/testing/renderWithProviders';

import { useReviewQueue } from './useReviewQueue';

const [first, second, third] = ['first', 'second', 'third'].map((name) => buildNamedAlert(name));
const withoutVideo = buildNamedAlert('withoutVideo', { clip_status: 'failed' });

async function loadQueue(transactionId: string, ...pages: Alert[][]) {
  mockFeedApi(buildAlertPage(pages.flat()));
  mockApi.onGet('/alerts').reply(({ params }) => {
    const pageIndex = Number(params.cursor);
    return [
      200,
      buildAlertPage(pages[pageIndex], { next_cursor: pages[pageIndex + 1] ? String(pageIndex + 1) : null }),
    ];
  });
  const { result } = renderHook(() => useReviewQueue(transactionId), { wrapper: createWrapper() });
  await waitFor(() => expect(result.current).toMatchObject({ isLoading: false, isCountCapped: false }));
  return result.current;
}

it('loads pages until it finds an alert with a ready clip', async () => {
  const queue = await loadQueue('first', [first], [withoutVideo], [third]);

  expect(queue.nextAlert).toEqual(third);
});

it('does not return to a transaction whose alerts surround the current one', async () => {
  const queue = await loadQueue('second', [first, second, { ...first, id: 'first-again' }, third]);

  expect(queue.nextAlert).toEqual(third);
});

it.each([
  { view: 'all', expectedId: 'second' },
  { view: 'toReview', expectedId: 'third' },
] as const)(
  'continues with $expectedId in view $view when the second alert is reviewed',
  async ({ view, expectedId }) => {
    setFilters({ view });

    const queue = await loadQueue('first', [first, { ...second, status: 'reviewed' }, third]);

    expect(queue.nextAlert?.id).toBe(expectedId);
  },
);

it('starts at the top for a transaction that is not in the feed', async () => {
  const queue = await loadQueue('unlisted', [first, second]);

  expect(queue.nextAlert).toEqual(first);
});

it('includes unloaded pages in remainingCount', async () => {
  const queue = await loadQueue('first', [first, second], [third]);

  expect(queue.remainingCount).toBe(2);
});

it('ends with the count of alerts that have no video', async () => {
  const queue = await loadQueue('first', [first, withoutVideo]);

  expect(queue).toMatchObject({ nextAlert: undefined, remainingCount: 0, noVideoCount: 1 });
});
