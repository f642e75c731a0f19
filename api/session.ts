import { httpClient } from './httpClient';
import type { Credentials, Session } from './types';

export async function createSession(credentials: Credentials): Promise<Session> {
  const response = await httpClient.post<Session>('/auth/login', credentials);
  return response.data;
}
