import { QueryClient, type Query } from '@tanstack/react-query';

import { ApiError } from './errors';
import {
  dropPagesBeyond,
  hasPagesBeyond,
  MAX_REFETCHED_ROW_COUNT,
  RETAINED_ROW_COUNT,
} from './page-limits';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;

/** Excludes a client timeout and a 504: the user has already waited, and decides on a retry. */
function isTransientError(error: Error): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.code === 'no_connection' || error.status === 502 || error.status === 503;
}

/** A longer list still gets socket events, and is restarted when the socket reconnects. */
function isWithinRefetchLimit(query: Query): boolean {
  return !hasPagesBeyond(query, MAX_REFETCHED_ROW_COUNT);
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        refetchOnWindowFocus: isWithinRefetchLimit,
        refetchOnReconnect: isWithinRefetchLimit,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // The default mode pauses offline, which would place a call whenever the network returns.
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'observerRemoved' && !query.isActive()) dropPagesBeyond(query, RETAINED_ROW_COUNT);
  });
  return queryClient;
}
