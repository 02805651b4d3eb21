import type { QueryClient } from '@tanstack/react-query';

import { applyRowToPages, type PagedList } from './paged-cache';
import { patchQueries, restartQuery } from './query-updates';
import { api } from './request';
import type { paths } from './schema';
import { SESSION_QUERY_KEY } from './session';
import type { Schemas } from './types';

export type Conversation = Schemas['Conversation'];
export type InboxFilter = NonNullable<
  NonNullable<paths['/conversations']['get']['parameters']['query']>['filter']
>;
export type SearchPage =
  paths['/conversations/search']['get']['responses'][200]['content']['application/json'];
export type MessageHit = SearchPage['results'][number];

export interface InboxParams {
  filter: InboxFilter;
  numberId?: string;
}

export interface SearchParams {
  query: string;
  numberId?: string;
}

export const CONVERSATIONS_QUERY_KEY = ['conversations'];
/** Each inbox's key is this prefix followed by its `InboxParams`. */
export const INBOX_QUERY_KEY = ['conversations', 'inbox'];
export const INBOX_SUMMARY_QUERY_KEY = ['conversations', 'summary'];
export const CONVERSATION_SEARCH_QUERY_KEY = ['conversations', 'search'];

export function getConversationQueryKey(conversationId: string): string[] {
  return ['conversations', 'detail', conversationId];
}

export function listConversations(
  params: InboxParams,
  cursor: string | undefined,
): Promise<Schemas['ConversationPage']> {
  return api.get('/conversations', { query: { ...params, cursor } });
}

export function searchConversations(
  params: SearchParams,
  cursor: string | undefined,
): Promise<SearchPage> {
  return api.get('/conversations/search', { query: { ...params, cursor } });
}

export function getInboxSummary(): Promise<Schemas['InboxSummary']> {
  return api.get('/conversations/summary');
}

export function getConversation(conversationId: string): Promise<Conversation> {
  return api.get('/conversations/{conversationId}', { path: { conversationId } });
}

export function getOrCreateConversation(
  body: Schemas['OpenConversationRequest'],
): Promise<Conversation> {
  return api.post('/conversations', { body });
}

/** Marks the first `inboundCount` items read, so that one received since then stays unread. */
export function markConversationRead(
  conversationId: string,
  inboundCount: number,
): Promise<Conversation> {
  return api.post('/conversations/{conversationId}/read', {
    path: { conversationId },
    body: { inboundCount },
  });
}

export function markConversationUnread(conversationId: string): Promise<Conversation> {
  return api.post('/conversations/{conversationId}/unread', { path: { conversationId } });
}

export function optOutConversation(conversationId: string): Promise<Conversation> {
  return api.post('/conversations/{conversationId}/opt-out', { path: { conversationId } });
}

/** The conversation stays open if the customer has been active since `activityCount`. */
export function markConversationDone(
  conversationId: string,
  activityCount: number,
): Promise<Conversation> {
  return api.post('/conversations/{conversationId}/done', {
    path: { conversationId },
    body: { activityCount },
  });
}

export function reopenConversation(conversationId: string): Promise<Conversation> {
  return api.post('/conversations/{conversationId}/reopen', { path: { conversationId } });
}

export function assignConversation(
  conversationId: string,
  assigneeId: string | null,
): Promise<Conversation> {
  return api.put('/conversations/{conversationId}/assignee', {
    path: { conversationId },
    body: { assigneeId },
  });
}

type FilterPredicate = (conversation: Conversation, memberId: string | undefined) => boolean;

const FILTER_PREDICATES: Record<InboxFilter, FilterPredicate> = {
  open: ({ isDone }) => !isDone,
  unread: ({ unreadCount }) => unreadCount > 0,
  needs_reply: ({ isDone, waitingSince }) => !isDone && waitingSince !== null,
  mine: ({ isDone, assigneeId }, memberId) => !isDone && assigneeId === memberId,
  done: ({ isDone }) => isDone,
  spam: ({ isSpam }) => isSpam,
};

function applyConversationToInbox(
  inbox: PagedList<Conversation>,
  conversation: Conversation,
  { filter, numberId }: InboxParams,
  memberId: string | undefined,
): PagedList<Conversation> {
  const isSortedByWait = filter === 'needs_reply';
  return applyRowToPages(inbox, conversation, {
    isListed:
      conversation.lastActivityAt !== null &&
      (numberId === undefined || numberId === conversation.numberId) &&
      (filter === 'spam' || !conversation.isSpam) &&
      FILTER_PREDICATES[filter](conversation, memberId),
    getTimestamp: (row) => (isSortedByWait ? row.waitingSince : row.lastActivityAt),
    isAscending: isSortedByWait,
  });
}

/** Applies a response or socket event to the cached detail, inboxes and badge. */
export function updateCachedConversation(
  queryClient: QueryClient,
  conversation: Conversation,
): void {
  // The detail also holds the version of a row that a filter has removed from its inbox.
  const detailKey = getConversationQueryKey(conversation.id);
  const cachedConversation = queryClient.getQueryData<Conversation>(detailKey);
  if (cachedConversation && cachedConversation.version > conversation.version) return;

  queryClient.setQueryData(detailKey, conversation);
  patchQueries<Conversation>(queryClient, detailKey, (detail) =>
    detail.version > conversation.version ? detail : conversation,
  );
  const memberId = queryClient.getQueryData<Schemas['Session']>(SESSION_QUERY_KEY)?.member?.id;
  patchQueries<PagedList<Conversation>>(queryClient, INBOX_QUERY_KEY, (inbox, queryKey) =>
    applyConversationToInbox(inbox, conversation, queryKey.at(-1) as InboxParams, memberId),
  );
  void restartQuery(queryClient, INBOX_SUMMARY_QUERY_KEY);
}

export function hasScheduledTexts({ nextScheduledAt, hasTextToReview }: Conversation): boolean {
  return nextScheduledAt !== null || hasTextToReview;
}
