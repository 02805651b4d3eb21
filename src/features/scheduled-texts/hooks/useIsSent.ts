import { notifyManager, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getTimelineQueryKey, type TimelinePage } from '@/src/api/timeline';

/** Whether a cached timeline has the sent text, whose entry keeps the scheduled text's id. */
export function useIsSent(conversationId: string, textId: string): boolean {
  const queryClient = useQueryClient();
  const queryKey = getTimelineQueryKey(conversationId);
  return useSyncExternalStore(
    // Batched with the query observers, so that the bubbles are swapped in one render.
    (listener) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    () =>
      queryClient
        .getQueriesData<InfiniteData<TimelinePage>>({ queryKey })
        .flatMap(([, timeline]) => timeline?.pages ?? [])
        .some(({ results }) => results.some(({ id }) => id === textId)),
  );
}
