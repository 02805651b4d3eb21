import { useInfiniteQuery } from '@tanstack/react-query';

import {
  CALL_LOG_QUERY_KEY,
  CALL_SEARCH_QUERY_KEY,
  listCalls,
  type CallLogParams,
} from '@/src/api/calls';
import { flattenPages } from '@/src/api/paged-cache';
import type { Call } from '@/src/api/types';
import { useCallSnapshot } from '@/src/data/snapshots';
import { useOfflineFallback, type ListQuery } from '@/src/shared/hooks/useOfflineFallback';

import { createCallMatcher } from '../lib/call-log';

export function useCallLog(params: CallLogParams): ListQuery<Call> {
  const serverQuery = useInfiniteQuery({
    queryKey: [...(params.query ? CALL_SEARCH_QUERY_KEY : CALL_LOG_QUERY_KEY), params],
    queryFn: ({ pageParam }) => listCalls(params, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Call>,
    // The previous rows remain while a search loads.
    placeholderData: (previousLog) => (params.query ? previousLog : undefined),
    // Socket events keep the pages current, and a reconnect invalidates them.
    staleTime: Infinity,
  });
  return useOfflineFallback(serverQuery, useCallSnapshot(), createCallMatcher(params));
}
