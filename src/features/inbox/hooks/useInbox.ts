import {
  INBOX_QUERY_KEY,
  listConversations,
  type Conversation,
  type InboxParams,
} from '@/src/api/conversations';
import { usePagedList, type PagedQuery } from '@/src/shared/hooks/usePagedList';

export function useInbox(params: InboxParams): PagedQuery<Conversation> {
  return usePagedList({
    queryKey: [...INBOX_QUERY_KEY, params],
    getPage: (cursor) => listConversations(params, cursor),
    // Socket events keep the pages current, and a reconnect invalidates them.
    staleTime: Infinity,
  });
}
