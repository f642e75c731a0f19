import { fetch } from 'expo/fetch';

import type { Alert, StreamEvent } from '@/api/types';

import { buildAlert } from './builders';

export function buildEvent(id: number, type: StreamEvent['type'] = 'alert_created', alert: Alert = buildAlert()) {
  const event: StreamEvent = { id, type, store_id: alert.store_id, transaction_id: alert.transaction_id };
  return type === 'clip_updated' ? event : { ...event, alert };
}

function createConnection(url: string, signal: AbortSignal) {
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  signal.addEventListener('abort', () => void writer.abort());
  const sendMessage = (message: { id: number; type: string }) =>
    void writer.write(Buffer.from(`id: ${message.id}\nevent: ${message.type}\ndata: ${JSON.stringify(message)}\n\n`));
  return { url, signal, body: readable, sendMessage, close: () => void writer.close() };
}

/** Accepts the app's stream requests. Returns their connections, oldest first. */
export function mockEventStream() {
  const connections: ReturnType<typeof createConnection>[] = [];
  (fetch as jest.Mock).mockReset().mockImplementation(async (url, { signal }) => {
    const connection = createConnection(url, signal);
    connections.push(connection);
    return { ok: true, body: connection.body };
  });
  return connections;
}
