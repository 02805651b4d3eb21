import { useQueryClient } from '@tanstack/react-query';

import {
  getContactHistoryQueryKey,
  listContactHistory,
  type HistoryItem,
} from '@/src/api/contacts';
import { hasPagesBeyond, RETAINED_ROW_COUNT } from '@/src/api/page-limits';
import { useCursorList, type PagedQuery } from '@/src/shared/hooks/useCursorList';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';
import type { RemotePartySource } from '@/src/shared/lib/remote-party';

export function useContactHistory(contactId: string): PagedQuery<HistoryItem> {
  const queryClient = useQueryClient();
  const queryKey = getContactHistoryQueryKey(contactId);
  const query = useCursorList({
    queryKey,
    getPage: (cursor) => listContactHistory(contactId, cursor),
    // Socket events reach this query only while it is mounted.
    staleTime: 0,
  });

  function refetchIfRelated({ contact }: RemotePartySource): void {
    if (contact?.id !== contactId) return;
    void queryClient.refetchQueries({
      queryKey,
      // A longer history is scrolled down, and `dropDistantPages` refetches it back at its start.
      predicate: (history) => !hasPagesBeyond(history, RETAINED_ROW_COUNT),
    });
  }
  useSocketEvent('call.updated', refetchIfRelated);
  useSocketEvent('conversation.updated', refetchIfRelated);
  return query;
}
