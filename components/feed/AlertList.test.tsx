import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { alertKeys } from '@/api/alerts';
import { queryClient } from '@/api/queryClient';
import { transactionKeys } from '@/api/transactions';
import { LONG_BACKGROUND_MS } from '@/hooks/feed/useFeedCatchUp';
import { setFilters } from '@/store/filterStore';
import { buildTransaction } from '@/testing/builders';
import { listRequestParams, mockApi } from '@/testing/mockApi';
import { buildEvent } from '@/testing/mockEventStream';
import { buildAlertPage, buildNamedAlert, mockFeedApi, queryPill, renderFeed } from '@/testing/renderFeed';
import { DEFAULT_FILTERS } from '@/utils/feed/filters';

const listedAlert = buildNamedAlert('Listed');
const liveAlert = buildNamedAlert('Live');
const initialPage = buildAlertPage([listedAlert], { last_event_id: 10 });
const reloadedPage = buildAlertPage([liveAlert, listedAlert], { last_event_id: 11 });

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

/** Renders `page`. Any later reload returns `reloadedPage`. */
async function renderLoadedFeed(page = initialPage) {
  mockFeedApi(page);
  const feed = renderFeed();
  await screen.findByText('Listed');
  mockFeedApi(reloadedPage);
  return feed;
}

function scrollDown() {
  const size = { width: 390, height: 844 };
  fireEvent.scroll(screen.getByTestId('alert-list'), {
    nativeEvent: { contentOffset: { x: 0, y: 100 }, contentSize: size, layoutMeasurement: size },
  });
}

async function backgroundApp(durationMs: number) {
  act(() => focusManager.setFocused(false));
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + durationMs);
  await act(async () => focusManager.setFocused(true));
}

/** Holds the next responses of `GET /alerts` until the returned function is called with their page. */
function deferAlertPage() {
  let resolveResponse: (response: [number, unknown]) => void;
  const response = new Promise<[number, unknown]>((resolve) => (resolveResponse = resolve));
  mockApi.onGet('/alerts').reply(() => response);
  return (page: unknown) => act(async () => resolveResponse([200, page]));
}

describe('the pill', () => {
  it('does not count an alert that the first page already has', async () => {
    const { sendMessage } = await renderLoadedFeed();

    await sendMessage(buildEvent(11, 'alert_created', listedAlert));
    await sendMessage(buildEvent(12, 'alert_created', liveAlert));

    expect(queryPill()).toHaveTextContent('1 new');
  });

  it('keeps its count when the reload fails', async () => {
    const { sendMessage } = await renderLoadedFeed();
    await sendMessage(buildEvent(11, 'alert_created', liveAlert));
    mockApi.onGet('/alerts').networkError();

    fireEvent.press(screen.getByText('1 new'));

    expect(await screen.findByText('Couldn’t refresh. Showing saved data.')).toBeOnTheScreen();
    expect(queryPill()).toHaveTextContent('1 new');
  });

  it('requests again the events that arrived during a reload', async () => {
    const { connections, sendMessage } = await renderLoadedFeed();
    await sendMessage(buildEvent(11, 'alert_created', liveAlert));
    const resolvePage = deferAlertPage();
    fireEvent.press(screen.getByText('1 new'));

    await sendMessage(buildEvent(12, 'alert_created', buildNamedAlert('Concurrent')));
    await resolvePage(reloadedPage);
    await screen.findByText('Live');

    expect(connections.at(-1)!.url).toBe('/alerts/stream?after_event_id=11');
  });

  it('stops counting a reviewed alert under "To review"', async () => {
    setFilters({ view: 'toReview' });
    const { sendMessage } = await renderLoadedFeed();
    await sendMessage(buildEvent(11, 'alert_created', liveAlert));
    await sendMessage(buildEvent(12, 'alert_created', buildNamedAlert('Other')));

    await sendMessage(buildEvent(13, 'alert_reviewed', { ...liveAlert, status: 'reviewed' }));

    expect(queryPill()).toHaveTextContent('1 new');
  });

  it('keeps its count, without a reload, across a reconnection and a short background', async () => {
    const { sendMessage } = await renderLoadedFeed();
    await sendMessage(buildEvent(11, 'alert_created', liveAlert));

    act(() => onlineManager.setOnline(false));
    act(() => onlineManager.setOnline(true));
    await backgroundApp(60_000);

    expect(queryPill()).toHaveTextContent('1 new');
    expect(listRequestParams('/alerts')).toHaveLength(1);
  });
});

describe('catching up', () => {
  it('shows a persisted feed, then replaces it', async () => {
    queryClient.setQueryData(alertKeys.feed(DEFAULT_FILTERS), { pages: [initialPage], pageParams: [null] });
    mockFeedApi(reloadedPage);

    renderFeed();

    expect(screen.getByText('Listed')).toBeOnTheScreen();
    expect(await screen.findByText('Live')).toBeOnTheScreen();
  });

  it('uses the pill when the user starts to scroll a persisted feed before its reload ends', async () => {
    queryClient.setQueryData(alertKeys.feed(DEFAULT_FILTERS), { pages: [initialPage], pageParams: [null] });
    mockFeedApi(reloadedPage);
    const resolvePage = deferAlertPage();
    const { sendMessage } = renderFeed();
    await waitFor(() => expect(listRequestParams('/alerts')).toHaveLength(1));

    fireEvent(screen.getByTestId('alert-list'), 'scrollBeginDrag');
    await resolvePage(reloadedPage);
    await sendMessage(buildEvent(11, 'alert_created', liveAlert));

    expect(screen.queryByText('Live')).toBeNull();
    expect(queryPill()).toHaveTextContent('1 new');
  });

  it('reloads a list that is at its top after a long background', async () => {
    await renderLoadedFeed();

    await backgroundApp(LONG_BACKGROUND_MS);

    expect(await screen.findByText('Live')).toBeOnTheScreen();
  });

  it('does not reload a scrolled list after a long background', async () => {
    await renderLoadedFeed();
    scrollDown();

    await backgroundApp(LONG_BACKGROUND_MS);

    expect(listRequestParams('/alerts')).toHaveLength(1);
  });

  it('reloads a list that is at its top when events were pruned', async () => {
    const { sendMessage } = await renderLoadedFeed();

    await sendMessage({ id: 11, type: 'refetch_required' });

    expect(await screen.findByText('Live')).toBeOnTheScreen();
  });

  it('offers the reload of a scrolled list when events were pruned', async () => {
    const { sendMessage } = await renderLoadedFeed();
    scrollDown();

    await sendMessage({ id: 11, type: 'refetch_required' });

    expect(screen.getByText('Show latest')).toBeOnTheScreen();
    expect(listRequestParams('/alerts')).toHaveLength(1);
  });
});

it('reloads the first page on pull to refresh', async () => {
  await renderLoadedFeed();

  await act(() => screen.getByTestId('alert-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

it('keeps a tick that arrives while the next page loads', async () => {
  mockFeedApi({ ...initialPage, next_cursor: 'page-2' });
  let resolvePage: ReturnType<typeof deferAlertPage>;
  mockApi.onGet('/alerts').reply(() => {
    resolvePage = deferAlertPage();
    return [200, { ...initialPage, next_cursor: 'page-2' }];
  });
  const { sendMessage } = renderFeed();
  await waitFor(() => expect(listRequestParams('/alerts').at(-1)).toMatchObject({ cursor: 'page-2' }));

  await sendMessage(buildEvent(11, 'alert_reviewed', { ...listedAlert, status: 'reviewed' }));
  await resolvePage!(buildAlertPage([buildNamedAlert('Older')]));
  await screen.findByText('Older');

  expect(screen.getByLabelText(/Listed.*Reviewed$/)).toBeOnTheScreen();
});

it("applies a colleague's review to the receipt that is cached for offline use", async () => {
  const queryKey = transactionKeys.byId(listedAlert.transaction_id);
  queryClient.setQueryData(queryKey, buildTransaction({ alerts: [listedAlert] }));
  const { sendMessage } = await renderLoadedFeed();

  await sendMessage(buildEvent(11, 'alert_reviewed', { ...listedAlert, status: 'reviewed' }));

  expect(queryClient.getQueryData(queryKey)).toMatchObject({ alerts: [{ status: 'reviewed' }] });
});

it('caps the "To review" count at 999+', async () => {
  mockFeedApi(initialPage);
  mockApi.onGet('/alerts/count').reply(200, { count: 1000, no_video_count: 0, is_capped: true });

  renderFeed();

  expect(await screen.findByLabelText('To review 999+')).toBeOnTheScreen();
});
