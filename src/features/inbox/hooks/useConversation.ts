import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getConversation,
  getConversationQueryKey,
  INBOX_QUERY_KEY,
  type Conversation,
} from '@/src/api/conversations';
import { getLoadedRows, type PagedList } from '@/src/api/paged-cache';

function findInboxRow(queryClient: QueryClient, conversationId: string): Conversation | undefined {
  return queryClient
    .getQueriesData<PagedList<Conversation>>({ queryKey: INBOX_QUERY_KEY })
    .flatMap(([, inbox]) => (inbox ? getLoadedRows(inbox) : []))
    .find(({ id }) => id === conversationId);
}

/** Starts from the cached inbox row, if there is one. Socket events keep it current. */
export function useConversation(conversationId: string): UseQueryResult<Conversation> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getConversationQueryKey(conversationId),
    queryFn: () => getConversation(conversationId),
    initialData: () => findInboxRow(queryClient, conversationId),
    // The row may come from an inbox that missed events, so it counts as stale.
    initialDataUpdatedAt: 0,
  });
}
