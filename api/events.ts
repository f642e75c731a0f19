import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { httpClient } from './httpClient';
import type { StreamEventPage } from './types';

/** The server sends a heartbeat every 15 s, so this allows one to be lost. */
export const HEARTBEAT_TIMEOUT_MS = 35_000;

const EVENT_TYPES = ['alert_created', 'alert_reviewed', 'clip_updated'];

export interface EventStreamOptions {
  token: string;
  afterEventId: number;
  signal: AbortSignal;
  /** Receives the messages of each network chunk. A heartbeat is a page with no items. */
  onPage: (page: StreamEventPage) => void;
}

export async function fetchEventPage(afterEventId: number, signal: AbortSignal): Promise<StreamEventPage> {
  const params = { after_event_id: afterEventId };
  const response = await httpClient.get<StreamEventPage>('/alerts/events', { params, signal });
  return response.data;
}

function toEventPage(messages: EventSourceMessage[]): StreamEventPage {
  return {
    items: messages.filter(({ event = '' }) => EVENT_TYPES.includes(event)).map(({ data }) => JSON.parse(data)),
    last_event_id: Number(messages.at(-1)?.id ?? 0),
    has_more: false,
    refetch_required: messages.some(({ event }) => event === 'refetch_required'),
  };
}

/** Reads one connection. Resolves when the server closes it; rejects on an error, a heartbeat timeout or an abort. */
export async function readEventStream({ token, afterEventId, signal, onPage }: EventStreamOptions): Promise<void> {
  const connection = new AbortController();
  const closeConnection = (): void => connection.abort();
  signal.addEventListener('abort', closeConnection);
  let heartbeatTimer = setTimeout(closeConnection, HEARTBEAT_TIMEOUT_MS);

  try {
    // axios can't stream a response body in React Native.
    const response = await fetch(
      httpClient.getUri({ url: '/alerts/stream', params: { after_event_id: afterEventId } }),
      {
        headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
        signal: connection.signal,
      },
    );
    if (!response.ok || !response.body) throw new Error(`GET /alerts/stream returned status ${response.status}`);

    const messages: EventSourceMessage[] = [];
    const parser = createParser({ onEvent: (message) => messages.push(message) });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(heartbeatTimer);
      heartbeatTimer = setTimeout(closeConnection, HEARTBEAT_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
      if (messages.length > 0) onPage(toEventPage(messages.splice(0)));
    }
  } finally {
    clearTimeout(heartbeatTimer);
    signal.removeEventListener('abort', closeConnection);
    closeConnection();
  }
}
