import { fetch } from 'expo/fetch';

import { mockApi } from '@/testing/mockApi';
import { buildEvent, mockEventStream } from '@/testing/mockEventStream';

import { HEARTBEAT_TIMEOUT_MS } from './events';
import { POLL_INTERVAL_MS, subscribeToEvents } from './eventSubscription';

let controller: AbortController;
let connections: ReturnType<typeof mockEventStream>;

beforeEach(() => {
  jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  controller = new AbortController();
  connections = mockEventStream();
});

afterEach(() => {
  controller.abort();
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

function subscribe(afterEventId: number) {
  const eventIds: number[] = [];
  subscribeToEvents({
    token: 'token',
    afterEventId,
    signal: controller.signal,
    onPage: (page) => eventIds.push(...page.items.map((event) => event.id)),
  });
  return eventIds;
}

function mockPoll(afterEventId: number, eventId: number, hasMore = false) {
  const page = { items: [buildEvent(eventId)], last_event_id: eventId, has_more: hasMore, refetch_required: false };
  mockApi.onGet('/alerts/events', { params: { after_event_id: afterEventId } }).reply(200, page);
}

it('resumes after the last event when the connection closes', async () => {
  subscribe(10);

  connections[0].sendMessage(buildEvent(11));
  connections[0].close();
  await jest.advanceTimersByTimeAsync(1000);

  expect(connections[1].url).toBe('/alerts/stream?after_event_id=11');
});

it('doubles the reconnection delay up to 30 s', async () => {
  const attemptSeconds: number[] = [];
  jest.mocked(fetch).mockImplementation(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw new TypeError('Network request failed');
  });

  subscribe(10);
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('reconnects when heartbeats stop', async () => {
  subscribe(10);

  connections[0].sendMessage({ id: 10, type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + 1000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('neither reconnects nor polls while heartbeats arrive', async () => {
  subscribe(10);

  for (let heartbeatCount = 0; heartbeatCount < 5; heartbeatCount++) {
    connections[0].sendMessage({ id: 10, type: 'heartbeat' });
    await jest.advanceTimersByTimeAsync(15_000);
  }

  expect(connections).toHaveLength(1);
  expect(mockApi.history.get).toHaveLength(0);
});

it('polls every 5 s while the stream fails', async () => {
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
  [10, 11, 12].forEach((eventId) => mockPoll(eventId, eventId + 1));

  const eventIds = subscribe(10);
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(eventIds).toEqual([11, 12]);
});

it('polls again at once while more events remain', async () => {
  mockPoll(10, 11, true);
  mockPoll(11, 12);

  const eventIds = subscribe(10);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(eventIds).toEqual([11, 12]);
});

it('delivers an event once when both a poll and the stream return it', async () => {
  mockPoll(10, 11);
  const eventIds = subscribe(10);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  connections[0].sendMessage(buildEvent(11));
  connections[0].sendMessage(buildEvent(12));
  await jest.advanceTimersByTimeAsync(0);

  expect(eventIds).toEqual([11, 12]);
});

it('adopts a lower cursor from refetch_required, as after a database restore', async () => {
  const eventIds = subscribe(900);

  connections[0].sendMessage({ id: 5, type: 'refetch_required' });
  connections[0].sendMessage(buildEvent(6));
  await jest.advanceTimersByTimeAsync(0);

  expect(eventIds).toEqual([6]);
});

it('closes a connection whose message could not be handled', async () => {
  const onPage = () => {
    throw new Error('unexpected event');
  };
  subscribeToEvents({ token: 'token', afterEventId: 10, signal: controller.signal, onPage });

  connections[0].sendMessage(buildEvent(11));
  await jest.advanceTimersByTimeAsync(1000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('makes no request after its signal aborts', async () => {
  subscribe(10);

  controller.abort();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
  expect(mockApi.history.get).toHaveLength(0);
});
