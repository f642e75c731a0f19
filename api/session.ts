import { httpClient } from './httpClient';
import type { Credentials, Session } from './types';

export async function createSession(credentials: Credentials): Promise<Session> {
  const response = await httpClient.post<Session>('/auth/login', credentials);
  return response.data;
}

/** Ends the session of `token`, which may differ from the current one, and deletes its device token. */
export async function deleteSession(token: string): Promise<void> {
  await httpClient.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
}
