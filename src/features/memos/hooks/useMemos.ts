import { getMemoListQueryKey, listMemos, type Memo, type MemoScope } from '@/src/api/memos';
import { useCursorList, type PagedQuery } from '@/src/shared/hooks/useCursorList';

import { applyPendingChanges, type ListedMemo } from '../lib/memo-list';
import { useMemoQueueStore } from '../lib/queue-store';

interface MemoListState {
  /** Newest first, with pending changes applied, even before `query` has loaded. */
  memos: ListedMemo[];
  query: PagedQuery<Memo>;
}

export function useMemos(scope: MemoScope): MemoListState {
  const pendingChanges = useMemoQueueStore((state) => state.pending);
  const query = useCursorList({
    queryKey: getMemoListQueryKey(scope),
    getPage: (cursor) => listMemos(scope, cursor),
  });
  return { memos: applyPendingChanges(query.data ?? [], pendingChanges, scope), query };
}
