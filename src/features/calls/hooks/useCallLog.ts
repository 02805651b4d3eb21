import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { CALL_LOG_QUERY_KEY, listCalls, type CallLogParams } from '@/src/api/calls';
import { flattenPages } from '@/src/api/paged-cache';
import type { Call } from '@/src/api/types';

export function useCallLog(params: CallLogParams): UseInfiniteQueryResult<Call[]> {
  return useInfiniteQuery({
    queryKey: [...CALL_LOG_QUERY_KEY, params],
    queryFn: ({ pageParam }) => listCalls(params, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Call>,
    // Socket events keep the pages current, and a reconnect invalidates them.
    staleTime: Infinity,
  });
}
