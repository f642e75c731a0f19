import { act, screen, waitFor } from '@testing-library/react-native';

import { alertKeys } from '@/api/alerts';
import { queryClient } from '@/api/queryClient';
import * as clipThumbnailModule from '@/components/ui/ClipThumbnail';
import { DayList } from '@/components/ui/DayList';
import { buildEvent } from '@/testing/mockEventStream';
import { buildAlertPage, buildNamedAlert, mockFeedApi, renderFeed } from '@/testing/renderFeed';
import { DEFAULT_FILTERS } from '@/utils/feed/filters';

// Each render of a row renders its thumbnail once.
const renderThumbnail = jest.spyOn(clipThumbnailModule, 'ClipThumbnail');

const pages = Array.from({ length: 100 }, (_, pageIndex) => {
  const names = Array.from({ length: 50 }, (_, index) => `Row ${pageIndex * 50 + index}`);
  return buildAlertPage(names.map((name) => buildNamedAlert(name, { clip_id: name })));
});
const [firstPage] = pages;

async function renderFirstPage() {
  mockFeedApi(firstPage);
  const feed = renderFeed();
  await screen.findByText('Row 7');
  await screen.findByLabelText('To review 50');
  renderThumbnail.mockClear();
  return feed;
}

function listRenderedRows() {
  return renderThumbnail.mock.calls.map(([props]) => props.clipId);
}

function countMountedViews() {
  return screen.root.findAll((node) => typeof node.type === 'string').length;
}

it('re-renders no row for a live alert', async () => {
  const { sendMessage } = await renderFirstPage();
  const liveAlert = buildNamedAlert('Live');
  mockFeedApi(buildAlertPage([liveAlert, ...firstPage.items]));

  await sendMessage(buildEvent(1, 'alert_created', liveAlert));
  await screen.findByText('1 new');
  await screen.findByLabelText('To review 51');

  expect(listRenderedRows()).toEqual([]);
});

it('re-renders one row for a review', async () => {
  const { sendMessage } = await renderFirstPage();
  mockFeedApi(buildAlertPage(firstPage.items.slice(1)));

  await sendMessage(buildEvent(1, 'alert_reviewed', { ...firstPage.items[2], status: 'reviewed' }));
  await screen.findByLabelText('To review 49');

  expect(listRenderedRows()).toEqual(['Row 2']);
});

it('mounts no more views for 5,000 loaded rows than for 50', async () => {
  await renderFirstPage();
  const expectedViewCount = countMountedViews();

  act(() => void queryClient.setQueryData(alertKeys.feed(DEFAULT_FILTERS), { pages, pageParams: [] }));
  await waitFor(() => expect(screen.UNSAFE_getByType(DayList).props.items.length).toBe(5000));

  expect(countMountedViews()).toBeLessThanOrEqual(expectedViewCount);
});
