import { getErrorCode } from '@/api/errors';
import { httpClient } from '@/api/httpClient';
import { queryClient } from '@/api/queryClient';
import type { DeviceServices } from '@/services/deviceServices';

import { useSessionStore } from './sessionStore';

const SESSION_KEY = 'session';

/** Restores the stored session, and keeps the HTTP client and the secret storage in step with the session store. */
export async function connectSession({ apiBaseUrl, secretStorage }: DeviceServices): Promise<void> {
  httpClient.defaults.baseURL = apiBaseUrl;
  httpClient.interceptors.request.use((request) => {
    const { session } = useSessionStore.getState();
    if (session) request.headers.setAuthorization(`Bearer ${session.token}`);
    return request;
  });
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    const { session, endSession } = useSessionStore.getState();
    if (session && getErrorCode(error) === 'unauthenticated') endSession('sessionExpired');
    if (session && getErrorCode(error) === 'account_disabled') endSession('accountDisabled');
    throw error;
  });

  const storedSession = await secretStorage.getItem(SESSION_KEY);
  useSessionStore.setState({ isRestored: true, session: storedSession ? JSON.parse(storedSession) : null });
  useSessionStore.subscribe(({ session }) => {
    queryClient.clear();
    void (session
      ? secretStorage.setItem(SESSION_KEY, JSON.stringify(session))
      : secretStorage.removeItem(SESSION_KEY));
  });
}
