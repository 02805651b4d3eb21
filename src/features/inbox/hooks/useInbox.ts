import {
  INBOX_QUERY_KEY,
  listConversations,
  type Conversation,
  type InboxParams,
} from '@/src/api/conversations';
import { useCursorList, type PagedQuery } from '@/src/shared/hooks/useCursorList';

export function useInbox(params: InboxParams): PagedQuery<Conversation> {
  return useCursorList({
    queryKey: [...INBOX_QUERY_KEY, params],
    getPage: (cursor) => listConversations(params, cursor),
    // Socket events keep the pages current, and a reconnect invalidates them.
    staleTime: Infinity,
  });
}
