import { randomUUID } from 'expo-crypto';

import type { Memo } from '@/src/api/memos';
import { createUserStore } from '@/src/data/user-storage';

import { listDraftIds } from './draft-store';

const FORMAT_VERSION = 1;

export interface MemoChange {
  /** The idempotency key. */
  operationId: string;
  kind: 'create' | 'update' | 'delete';
  /** The memo as it is shown while the change is pending. */
  memo: Memo;
  /** The remote party's name, which identifies a rejected change after its contact is deleted. */
  partyName: string;
  /** Names the contact that the server creates for an unknown number. */
  contactName?: string;
}

export interface RejectedChange extends MemoChange {
  reason: string;
}

interface MemoQueue {
  /** In sending order. */
  pending: MemoChange[];
  rejected: RejectedChange[];
}

export const useMemoQueueStore = createUserStore<MemoQueue>(
  'memo-queue',
  () => ({ pending: [], rejected: [] }),
  { version: FORMAT_VERSION },
);

export function enqueueChange(change: Omit<MemoChange, 'operationId'>): void {
  useMemoQueueStore.setState(({ pending }) => ({
    pending: [...pending, { ...change, operationId: randomUUID() }],
  }));
}

/** Removes a pending or rejected change. */
export function removeChange(operationId: string): void {
  useMemoQueueStore.setState(({ pending, rejected }) => ({
    pending: pending.filter((change) => change.operationId !== operationId),
    rejected: rejected.filter((change) => change.operationId !== operationId),
  }));
}

export function rejectChange(change: MemoChange, reason: string): void {
  useMemoQueueStore.setState(({ pending, rejected }) => ({
    pending: pending.filter(({ operationId }) => operationId !== change.operationId),
    rejected: [...rejected, { ...change, reason }],
  }));
}

export function addRejectedChange(change: Omit<RejectedChange, 'operationId'>): void {
  useMemoQueueStore.setState(({ rejected }) => ({
    rejected: [...rejected, { ...change, operationId: randomUUID() }],
  }));
}

/** Counts each memo that has a pending change, a rejected change or a draft. */
export function getUnsyncedMemoCount(): number {
  const { pending, rejected } = useMemoQueueStore.getState();
  const changedMemoIds = [...pending, ...rejected].map(({ memo }) => memo.id);
  return new Set([...changedMemoIds, ...listDraftIds()]).size;
}
