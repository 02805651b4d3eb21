import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { isNotFoundError } from '@/src/api/errors';
import {
  getTimelinePage,
  getTimelineQueryKey,
  type TimelineEntry,
  type TimelinePage,
  type TimelinePageParams,
} from '@/src/api/timeline';

import { listEntries } from '../lib/timeline';

/** Its data is the loaded entries, oldest first. "Next" pages are older, "previous" ones newer. */
export type TimelineQuery = UseInfiniteQueryResult<TimelineEntry[]>;

/** Falls back to the newest page when the `around` entry has been deleted. */
async function loadPage(conversationId: string, params: TimelinePageParams): Promise<TimelinePage> {
  try {
    return await getTimelinePage(conversationId, params);
  } catch (error) {
    if (!params.around || !isNotFoundError(error)) throw error;
    return getTimelinePage(conversationId, {});
  }
}

/** Starts at the newest entry, or around `anchorEntryId`. */
export function useTimeline(conversationId: string, anchorEntryId?: string): TimelineQuery {
  return useInfiniteQuery({
    queryKey: [...getTimelineQueryKey(conversationId), anchorEntryId ?? 'latest'],
    queryFn: ({ pageParam }) => loadPage(conversationId, pageParam),
    initialPageParam: { around: anchorEntryId } as TimelinePageParams,
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
    getPreviousPageParam: ({ previousCursor }) =>
      previousCursor ? { after: previousCursor } : null,
    select: listEntries,
    // Sharing compares by index, so each older page would copy and re-render every entry.
    structuralSharing: false,
    ...(anchorEntryId && { gcTime: 0 }),
  });
}
