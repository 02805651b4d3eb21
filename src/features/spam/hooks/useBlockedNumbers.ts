import { useInfiniteQuery, useQueries, type UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  BLOCKED_NUMBERS_QUERY_KEY,
  getBlockStatus,
  listBlockedNumbers,
  type BlockedNumber,
} from '@/src/api/blocked-numbers';
import { getLoadedRows } from '@/src/api/paged-cache';

export function useBlockedNumbers(): UseInfiniteQueryResult<BlockedNumber[]> {
  return useInfiniteQuery({
    queryKey: [...BLOCKED_NUMBERS_QUERY_KEY, 'list'],
    queryFn: ({ pageParam }) => listBlockedNumbers(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: getLoadedRows<BlockedNumber>,
  });
}

/** Returns those of `remotes` that are on the block list, or undefined until all have loaded. */
export function useBlockedRemotes(remotes: readonly string[]): string[] | undefined {
  const queries = useQueries({
    queries: remotes.map((remote) => ({
      queryKey: [...BLOCKED_NUMBERS_QUERY_KEY, 'status', remote],
      queryFn: () => getBlockStatus(remote),
    })),
  });
  if (queries.some((query) => !query.data)) return undefined;
  return remotes.filter((_, index) => queries[index]?.data?.block);
}
