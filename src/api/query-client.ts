import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;

/** Excludes a client timeout and a 504: the user has already waited, and decides on a retry. */
function isTransientError(error: Error): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.code === 'no_connection' || error.status === 502 || error.status === 503;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // The default mode pauses offline, which would place a call whenever the network returns.
      mutations: { networkMode: 'always' },
    },
  });
}
