import { isNoConnectionError } from '@/src/api/errors';
import type { Snapshot } from '@/src/data/snapshots';
import { useIsConnected } from '@/src/stores/connection-store';

import type { PagedQuery } from './useCursorList';

export type OfflineListQuery<Row> = PagedQuery<Row> & {
  /** The snapshot's row count, when `data` comes from a snapshot that is not the whole list. */
  partialRowCount?: number;
};

/** Returns `query`, with the matching rows of `snapshot` as its data while the server is unreachable. */
export function useOfflineFallback<Row>(
  query: PagedQuery<Row>,
  { rows, isComplete }: Snapshot<Row>,
  isMatch: (row: Row) => boolean,
): OfflineListQuery<Row> {
  const isConnected = useIsConnected();
  const isOffline = !isConnected || query.isPaused || isNoConnectionError(query.failureReason);
  if (!isOffline || rows === null) return query;

  const data = rows.filter(isMatch);
  // Pages that were loaded before the connection dropped may reach past the snapshot.
  const loadedRowCount = query.isPlaceholderData ? 0 : (query.data?.length ?? 0);
  if (!isComplete && loadedRowCount > data.length) return query;

  const partialRowCount = isComplete ? undefined : rows.length;
  return {
    ...query,
    data,
    partialRowCount,
    hasNextPage: false,
    isPlaceholderData: false,
  } as OfflineListQuery<Row>;
}
