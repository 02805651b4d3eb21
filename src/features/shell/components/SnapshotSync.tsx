import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getCallSnapshot } from '@/src/api/calls';
import { getContactSnapshot } from '@/src/api/contacts';
import { patchQueries } from '@/src/api/query-updates';
import {
  buildSnapshot,
  MAX_SNAPSHOT_CALL_COUNT,
  useCallSnapshot,
  useContactSnapshot,
} from '@/src/data/snapshots';
import { applyCallToLog, type CallLog } from '@/src/features/calls/lib/call-log';
import { useDebouncedValue } from '@/src/shared/hooks/useDebouncedValue';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';
import { useConnectionStore } from '@/src/stores/connection-store';

const CALL_SNAPSHOT_QUERY_KEY = ['snapshots', 'calls'];
const CONTACT_SNAPSHOT_QUERY_KEY = ['snapshots', 'contacts'];
/** A reconnect invalidates both queries, and a new revision replaces one. */
const QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 };
const DEBOUNCE_MS = 2000;

/** Returns a number that rises once after each burst of changes to `resources`. */
function useRevision(resources: string[]): number {
  const [changeCount, setChangeCount] = useState(0);
  useSocketEvent('resource.changed', ({ resource }) => {
    if (resources.includes(resource)) setChangeCount((count) => count + 1);
  });
  return useDebouncedValue(changeCount, DEBOUNCE_MS);
}

function useCallSnapshotSync(isEnabled: boolean): void {
  const queryClient = useQueryClient();
  // Rows carry contact names and number labels.
  const revision = useRevision(['contacts', 'numbers']);
  const { data: log } = useQuery({
    ...QUERY_OPTIONS,
    enabled: isEnabled,
    queryKey: [...CALL_SNAPSHOT_QUERY_KEY, revision],
    queryFn: async (): Promise<CallLog> => ({
      pages: [await getCallSnapshot()],
      pageParams: [null],
    }),
  });
  useSocketEvent('call.updated', (call) =>
    patchQueries<CallLog>(queryClient, CALL_SNAPSHOT_QUERY_KEY, (cachedLog) =>
      applyCallToLog(cachedLog, { filter: 'all' }, call),
    ),
  );
  const page = log?.pages[0];
  useEffect(() => {
    if (page) useCallSnapshot.setState(buildSnapshot(page, MAX_SNAPSHOT_CALL_COUNT));
  }, [page]);
}

function useContactSnapshotSync(isEnabled: boolean): void {
  const revision = useRevision(['contacts']);
  const { data: page } = useQuery({
    ...QUERY_OPTIONS,
    enabled: isEnabled,
    queryKey: [...CONTACT_SNAPSHOT_QUERY_KEY, revision],
    queryFn: getContactSnapshot,
  });
  useEffect(() => {
    if (page) useContactSnapshot.setState(buildSnapshot(page));
  }, [page]);
}

/** Keeps the offline snapshots of the call log and the contacts current, with one request each. */
export function SnapshotSync(): null {
  // Connecting restarts every query, so an earlier start would repeat these large requests.
  const hasSocketConnected = useConnectionStore((state) => state.hasSocketConnected);
  useCallSnapshotSync(hasSocketConnected);
  useContactSnapshotSync(hasSocketConnected);
  return null;
}
