import {
  CALL_LOG_QUERY_KEY,
  CALL_SEARCH_QUERY_KEY,
  listCalls,
  type CallLogParams,
} from '@/src/api/calls';
import type { Call } from '@/src/api/types';
import { useCallSnapshot } from '@/src/data/snapshots';
import { useOfflineFallback, type OfflineListQuery } from '@/src/shared/hooks/useOfflineFallback';
import { useCursorList } from '@/src/shared/hooks/useCursorList';

import { createCallMatcher } from '../lib/call-log';

export function useCallLog(params: CallLogParams): OfflineListQuery<Call> {
  const serverQuery = useCursorList({
    queryKey: [...(params.query ? CALL_SEARCH_QUERY_KEY : CALL_LOG_QUERY_KEY), params],
    getPage: (cursor) => listCalls(params, cursor),
    // The previous rows remain while a search loads.
    placeholderData: (previousLog) => (params.query ? previousLog : undefined),
    // Socket events keep the pages current, and a reconnect invalidates them.
    staleTime: Infinity,
  });
  return useOfflineFallback(serverQuery, useCallSnapshot(), createCallMatcher(params));
}
