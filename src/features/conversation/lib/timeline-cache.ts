import type { QueryClient } from '@tanstack/react-query';

import { patchQueries } from '@/src/api/paged-cache';
import { getTimelineQueryKey } from '@/src/api/timeline';

import { applyChange, keepNewestPages, type Timeline, type TimelineChange } from './timeline';

const CLOSED_TIMELINE_PAGE_COUNT = 2;

export function patchTimelines(
  queryClient: QueryClient,
  conversationId: string,
  change: TimelineChange,
): void {
  patchQueries<Timeline>(queryClient, getTimelineQueryKey(conversationId), (timeline) =>
    applyChange(timeline, change),
  );
}

/** A refetch requests every cached page in turn, so a timeline that no screen shows keeps few. */
export function dropOldPages(queryClient: QueryClient, conversationId: string): void {
  const queryKey = getTimelineQueryKey(conversationId);
  if (queryClient.getQueryCache().findAll({ queryKey, type: 'active' }).length > 0) return;
  patchQueries<Timeline>(queryClient, queryKey, (timeline) =>
    keepNewestPages(timeline, CLOSED_TIMELINE_PAGE_COUNT),
  );
}
