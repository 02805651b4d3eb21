import { useQueries } from '@tanstack/react-query';

import {
  BLOCKED_NUMBERS_QUERY_KEY,
  getBlockStatus,
  listBlockedNumbers,
  type BlockedNumber,
} from '@/src/api/blocked-numbers';
import { useCursorList, type PagedQuery } from '@/src/shared/hooks/useCursorList';

export function useBlockedNumbers(): PagedQuery<BlockedNumber> {
  return useCursorList({
    queryKey: [...BLOCKED_NUMBERS_QUERY_KEY, 'list'],
    getPage: listBlockedNumbers,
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
