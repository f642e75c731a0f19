import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/api/httpClient';

/** Answers the app's HTTP requests. A request without a handler gets a 404 with no body. */
export const mockApi = new MockAdapter(httpClient);

export function listRequestParams(url: string) {
  return mockApi.history.get.filter((request) => request.url === url).map((request) => request.params);
}
