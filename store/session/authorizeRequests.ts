import { CanceledError, HttpStatusCode, isAxiosError, type InternalAxiosRequestConfig } from 'axios';

import { getErrorCode } from '@/api/errors';
import { httpClient } from '@/api/httpClient';
import { useSessionStore, type SessionEndReason } from '@/store/sessionStore';

/** Sign-in and sign-out carry their own credentials. */
function usesSession(request: InternalAxiosRequestConfig): boolean {
  return !request.url?.startsWith('/auth/');
}

function getAuthorization(): string | null {
  const { session } = useSessionStore.getState();
  return session && `Bearer ${session.token}`;
}

function assertCurrentSession(request: InternalAxiosRequestConfig): void {
  const authorization = getAuthorization();
  if (authorization === null || request.headers.Authorization !== authorization) {
    throw new CanceledError(`the session that requested ${request.url} has ended`);
  }
}

/** Adds the session token to requests, discards responses to earlier sessions, and reports a 401 or 403. */
export function authorizeRequests(onRefusal: (endReason: SessionEndReason) => void): void {
  httpClient.interceptors.request.use(
    (request) => {
      request.headers.setAuthorization(getAuthorization());
      return request;
    },
    undefined,
    // A synchronous interceptor reads the session that was current when the caller made the request.
    { synchronous: true, runWhen: usesSession },
  );

  httpClient.interceptors.response.use(
    (response) => {
      if (usesSession(response.config)) assertCurrentSession(response.config);
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error) || !error.config || !usesSession(error.config)) throw error;
      assertCurrentSession(error.config);
      const status = error.response?.status;
      if (status === HttpStatusCode.Unauthorized || status === HttpStatusCode.Forbidden) {
        onRefusal(getErrorCode(error) === 'account_disabled' ? 'accountDisabled' : 'sessionExpired');
      }
      throw error;
    },
  );
}
