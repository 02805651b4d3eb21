import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { getMemoListQueryKey, listMemos, type Memo, type MemoScope } from '@/src/api/memos';
import { getLoadedRows } from '@/src/api/paged-cache';

import { applyPendingChanges, type ListedMemo } from '../lib/memo-list';
import { useMemoQueueStore } from '../lib/queue-store';

interface MemoListState {
  /** Newest first, with pending changes applied, even before `query` has loaded. */
  memos: ListedMemo[];
  query: UseInfiniteQueryResult<Memo[]>;
}

export function useMemos(scope: MemoScope): MemoListState {
  const pendingChanges = useMemoQueueStore((state) => state.pending);
  const query = useInfiniteQuery({
    queryKey: getMemoListQueryKey(scope),
    queryFn: ({ pageParam }) => listMemos(scope, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: getLoadedRows<Memo>,
  });
  return { memos: applyPendingChanges(query.data ?? [], pendingChanges, scope), query };
}
