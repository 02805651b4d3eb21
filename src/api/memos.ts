import type { QueryKey } from '@tanstack/react-query';

import { api } from './request';
import type { Schemas } from './types';

export type Memo = Schemas['Memo'];
export type MemoPage = Schemas['MemoPage'];

/** The contact or call whose memos are listed. */
export interface MemoScope {
  kind: 'contact' | 'call';
  id: string;
}

export const MEMOS_QUERY_KEY = ['memos'];

export function getMemoListQueryKey({ kind, id }: MemoScope): QueryKey {
  return [...MEMOS_QUERY_KEY, kind, id];
}

export function listMemos({ kind, id }: MemoScope, cursor?: string): Promise<MemoPage> {
  return kind === 'contact'
    ? api.get('/contacts/{contactId}/memos', { path: { contactId: id }, query: { cursor } })
    : api.get('/calls/{callId}/memos', { path: { callId: id }, query: { cursor } });
}

/** Resolves to null on a replay after the memo's deletion, as does `updateMemo`. */
export async function createMemo(body: Schemas['MemoCreateRequest']): Promise<Memo | null> {
  return (await api.post('/memos', { body })).memo;
}

export async function updateMemo(
  memoId: string,
  body: Schemas['MemoUpdateRequest'],
): Promise<Memo | null> {
  return (await api.put('/memos/{memoId}', { path: { memoId }, body })).memo;
}

export function deleteMemo(memoId: string, operationId: string): Promise<void> {
  return api.delete('/memos/{memoId}', { path: { memoId }, query: { operationId } });
}
