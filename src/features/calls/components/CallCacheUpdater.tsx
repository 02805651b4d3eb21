import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import {
  CALL_LOG_QUERY_KEY,
  CALL_SUMMARY_QUERY_KEY,
  getCallQueryKey,
  type CallLogParams,
} from '@/src/api/calls';
import type { Call } from '@/src/api/types';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';

import { applyCallToLog, isUnanswered, type CallLog } from '../lib/call-log';

function patchCallLogs(queryClient: QueryClient, call: Call): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: CALL_LOG_QUERY_KEY })) {
    const params = query.queryKey.at(-1) as CallLogParams;
    const patchLog = (): void => {
      const { isInvalidated } = query.state;
      queryClient.setQueryData<CallLog>(
        query.queryKey,
        (log) => log && applyCallToLog(log, params, call),
      );
      // `setQueryData` clears the flag, but a log that missed events still needs its refetch.
      if (isInvalidated) query.invalidate();
    };
    patchLog();
    // A response in flight may predate the event, and will replace the patched pages.
    if (query.state.fetchStatus !== 'idle') query.promise?.then(patchLog, () => {});
  }
}

/** Invalidation alone does not restart a first fetch, whose response may predate the event. */
async function restartQuery(queryClient: QueryClient, queryKey: string[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Applies socket events to the cached logs, call details and tab badge. */
export function CallCacheUpdater(): null {
  const queryClient = useQueryClient();
  useSocketEvent('call.updated', (call) => {
    patchCallLogs(queryClient, call);
    void restartQuery(queryClient, getCallQueryKey(call.id));
    if (isUnanswered(call)) void restartQuery(queryClient, CALL_SUMMARY_QUERY_KEY);
  });
  useSocketEvent('resource.changed', ({ resource }) => {
    // Rows carry number labels, and number assignments decide which calls an employee sees.
    if (resource === 'numbers')
      void queryClient.invalidateQueries({ queryKey: CALL_LOG_QUERY_KEY });
  });
  return null;
}
