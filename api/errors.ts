import { isAxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from './types';

/** Returns the response body of a failed request. A proxy's error page has none of its fields. */
export function getErrorBody(error: unknown): Partial<ErrorBody> | undefined {
  return isAxiosError<Partial<ErrorBody>>(error) ? error.response?.data : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorBody(error)?.code;
}

/** True when the request timed out or never reached the server. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return isAxiosError(error) && (error.response === undefined || error.response.status >= 500);
}
