import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  INBOX_QUERY_KEY,
  listConversations,
  type Conversation,
  type InboxParams,
} from '@/src/api/conversations';
import { flattenPages } from '@/src/api/paged-cache';

export function useInbox(params: InboxParams): UseInfiniteQueryResult<Conversation[]> {
  return useInfiniteQuery({
    queryKey: [...INBOX_QUERY_KEY, params],
    queryFn: ({ pageParam }) => listConversations(params, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Conversation>,
    // Socket events keep the pages current, and a reconnect invalidates them.
    staleTime: Infinity,
  });
}
