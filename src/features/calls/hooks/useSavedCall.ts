import { useQueryClient } from '@tanstack/react-query';

import { CALL_LOG_QUERY_KEY } from '@/src/api/calls';
import { getLoadedRows } from '@/src/api/paged-cache';
import type { Call } from '@/src/api/types';
import { useCallSnapshot } from '@/src/data/snapshots';

import type { CallLog } from '../lib/call-log';

/** Finds the call's row in the snapshot or, for an older call, in a cached log. */
export function useSavedCall(callId: string): Call | undefined {
  const queryClient = useQueryClient();
  const hasCallId = ({ id }: Call): boolean => id === callId;
  const snapshotCall = useCallSnapshot(({ rows }) => rows?.find(hasCallId));
  return (
    snapshotCall ??
    queryClient
      .getQueriesData<CallLog>({ queryKey: CALL_LOG_QUERY_KEY })
      .flatMap(([, log]) => (log ? getLoadedRows(log) : []))
      .find(hasCallId)
  );
}
