import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // An offline mutation fails at once with a message, instead of waiting silently for a connection.
    mutations: { networkMode: 'always' },
  },
});
