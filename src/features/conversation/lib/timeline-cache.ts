import type { QueryClient } from '@tanstack/react-query';

import { patchQueries } from '@/src/api/query-updates';
import { getTimelineQueryKey } from '@/src/api/timeline';

import { applyChange, type Timeline, type TimelineChange } from './timeline';

export function patchTimelines(
  queryClient: QueryClient,
  conversationId: string,
  change: TimelineChange,
): void {
  patchQueries<Timeline>(queryClient, getTimelineQueryKey(conversationId), (timeline) =>
    applyChange(timeline, change),
  );
}
