import { notifyManager, type QueryClient } from '@tanstack/react-query';

import { ApiError, isNotFoundError } from '@/src/api/errors';
import { createMemo, deleteMemo, MEMOS_QUERY_KEY, updateMemo, type Memo } from '@/src/api/memos';

import { patchMemoLists } from './memo-list';
import { rejectChange, removeChange, useMemoQueueStore, type MemoChange } from './queue-store';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** After a 401, the change waits for the same user's next sign-in. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

async function sendChange(change: MemoChange): Promise<Memo | null> {
  const { operationId, kind, contactName = '' } = change;
  const { id, text, callId, contactId } = change.memo;
  if (kind === 'update') return updateMemo(id, { operationId, text });
  if (kind === 'create') {
    const parent = callId ? { callId } : { contactId: contactId ?? undefined };
    return createMemo({ operationId, id, text, contactName, ...parent });
  }
  try {
    await deleteMemo(id, operationId);
  } catch (error) {
    // A 404 means that the memo is already deleted.
    if (!isNotFoundError(error)) throw error;
  }
  return null;
}

function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** Sends pending changes one at a time, in order. Returns the function that stops it. */
export function startQueueSender(queryClient: QueryClient): () => void {
  let isStopped = false;
  let isBusy = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** False after a sign-out, when the store and the cache may belong to another user. */
  function isCurrentChange(change: MemoChange): boolean {
    return !isStopped && useMemoQueueStore.getState().pending[0] === change;
  }

  /** Returns false if `change` needs a retry. */
  async function settleChange(change: MemoChange): Promise<boolean> {
    try {
      const savedMemo = await sendChange(change);
      if (!isCurrentChange(change)) return true;
      patchMemoLists(queryClient, change, savedMemo);
      // Query observers are notified later. Removing the change first would blank it for a frame.
      await new Promise<void>((resolve) => notifyManager.schedule(resolve));
      removeChange(change.operationId);
    } catch (error) {
      if (!isCurrentChange(change)) return true;
      if (!isRejection(error)) return false;
      rejectChange(change, error.message);
    }
    void queryClient.invalidateQueries({ queryKey: MEMOS_QUERY_KEY });
    return true;
  }

  async function sendNextChange(): Promise<void> {
    const [change] = useMemoQueueStore.getState().pending;
    if (!change || isBusy || isStopped) return;
    clearTimeout(retryTimer);
    isBusy = true;
    const isSettled = await settleChange(change);
    isBusy = false;
    if (isSettled) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      void sendNextChange();
    } else {
      retryTimer = setTimeout(sendNextChange, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  const unsubscribe = useMemoQueueStore.subscribe(sendNextChange);
  void sendNextChange();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
