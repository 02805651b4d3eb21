import { useQueryClient } from '@tanstack/react-query';

import {
  CALL_LOG_QUERY_KEY,
  CALL_SEARCH_QUERY_KEY,
  CALL_SUMMARY_QUERY_KEY,
  CALLS_QUERY_KEY,
  getCallQueryKey,
  type CallLogParams,
} from '@/src/api/calls';
import { patchQueries, restartQuery } from '@/src/api/query-updates';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';

import { applyCallToLog, isUnanswered, type CallLog } from '../lib/call-log';

/** Applies socket events to the cached logs, call details and tab badge. */
export function CallCacheUpdater(): null {
  const queryClient = useQueryClient();
  useSocketEvent('call.updated', (call) => {
    for (const prefix of [CALL_LOG_QUERY_KEY, CALL_SEARCH_QUERY_KEY]) {
      patchQueries<CallLog>(queryClient, prefix, (log, queryKey) =>
        applyCallToLog(log, queryKey.at(-1) as CallLogParams, call),
      );
    }
    void restartQuery(queryClient, getCallQueryKey(call.id));
    if (isUnanswered(call)) void restartQuery(queryClient, CALL_SUMMARY_QUERY_KEY);
  });
  useSocketEvent('resource.changed', ({ resource }) => {
    if (resource === 'contacts') void restartQuery(queryClient, CALLS_QUERY_KEY);
    // Rows carry number labels, and number assignments decide which calls an employee sees.
    if (resource === 'numbers') void restartQuery(queryClient, CALL_LOG_QUERY_KEY);
  });
  return null;
}
