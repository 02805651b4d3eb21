import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { getMemoListQueryKey, type Memo, type MemoPage, type MemoScope } from '@/src/api/memos';

import type { MemoChange } from './queue-store';

export interface ListedMemo extends Memo {
  isPending?: boolean;
}

function listScopes({ contactId, callId }: Memo): MemoScope[] {
  const scopes: MemoScope[] = [];
  if (contactId) scopes.push({ kind: 'contact', id: contactId });
  if (callId) scopes.push({ kind: 'call', id: callId });
  return scopes;
}

/** `memos` is newest first. A create whose response was lost may already be among them. */
function applyChange(memos: Memo[], kind: MemoChange['kind'], memo: ListedMemo): ListedMemo[] {
  if (kind === 'delete') return memos.filter(({ id }) => id !== memo.id);
  if (kind === 'create' && !memos.some(({ id }) => id === memo.id)) return [memo, ...memos];
  return memos.map((other) => (other.id === memo.id ? memo : other));
}

export function applyPendingChanges(
  memos: Memo[],
  changes: MemoChange[],
  scope: MemoScope,
): ListedMemo[] {
  return changes
    .filter(
      ({ kind, memo }) => kind !== 'create' || listScopes(memo).some(({ id }) => id === scope.id),
    )
    .reduce((list, { kind, memo }) => applyChange(list, kind, { ...memo, isPending: true }), memos);
}

/** Applies a confirmed change to the cached lists. `savedMemo` is null once it is deleted. */
export function patchMemoLists(
  queryClient: QueryClient,
  change: MemoChange,
  savedMemo: Memo | null,
): void {
  const memo = savedMemo ?? change.memo;
  const kind = savedMemo ? change.kind : 'delete';
  const patchPage = (page: MemoPage, index: number): MemoPage => ({
    ...page,
    results: applyChange(page.results, kind === 'create' && index > 0 ? 'update' : kind, memo),
  });
  for (const scope of listScopes(memo)) {
    queryClient.setQueryData<InfiniteData<MemoPage>>(
      getMemoListQueryKey(scope),
      (data) => data && { ...data, pages: data.pages.map(patchPage) },
    );
  }
}
