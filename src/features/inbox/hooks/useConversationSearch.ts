import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  CONVERSATION_SEARCH_QUERY_KEY,
  searchConversations,
  type Conversation,
  type MessageHit,
  type SearchParams,
} from '@/src/api/conversations';
import { useIsConnected } from '@/src/stores/connection-store';

export interface SearchResults {
  /** The query that these results match, which trails the field while the next ones load. */
  query: string;
  conversations: Conversation[];
  messages: MessageHit[];
}

export function useConversationSearch(params: SearchParams): UseInfiniteQueryResult<SearchResults> {
  const isConnected = useIsConnected();
  return useInfiniteQuery({
    queryKey: [...CONVERSATION_SEARCH_QUERY_KEY, params],
    queryFn: async ({ pageParam }) => ({
      ...(await searchConversations(params, pageParam)),
      query: params.query,
    }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      query: pages[0]?.query ?? '',
      conversations: pages.flatMap((page) => page.conversations),
      messages: pages.flatMap((page) => page.results),
    }),
    placeholderData: isConnected ? keepPreviousData : undefined,
    // Socket events do not update results, so a repeated search asks the server again.
    gcTime: 0,
  });
}
