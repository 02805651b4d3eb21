import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;

/** A 504 has already taken the provider's whole timeout, so the user decides whether to retry. */
function isTransientError(error: Error): boolean {
  return error instanceof ApiError && [null, 502, 503].includes(error.status);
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
