import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  getContactHistoryQueryKey,
  listContactHistory,
  type HistoryItem,
} from '@/src/api/contacts';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';
import type { RemotePartySource } from '@/src/shared/lib/remote-party';

export function useContactHistory(contactId: string): UseInfiniteQueryResult<HistoryItem[]> {
  const query = useInfiniteQuery({
    queryKey: getContactHistoryQueryKey(contactId),
    queryFn: ({ pageParam }) => listContactHistory(contactId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    // Socket events reach this query only while it is mounted.
    staleTime: 0,
  });

  function refetchIfRelated({ contact }: RemotePartySource): void {
    if (contact?.id === contactId) void query.refetch();
  }
  useSocketEvent('call.updated', refetchIfRelated);
  useSocketEvent('conversation.updated', refetchIfRelated);
  return query;
}
