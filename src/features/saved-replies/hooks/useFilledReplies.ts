import type { Conversation } from '@/src/api/conversations';
import type { SavedReply } from '@/src/api/saved-replies';

import { fillTemplate } from '../lib/placeholders';
import { searchReplies } from '../lib/search';
import { usePlaceholderValues } from './usePlaceholderValues';
import { useSavedReplies } from './useSavedReplies';

/** Returns the replies that match `query`, with their bodies filled in for `conversation`. */
export function useFilledReplies(conversation: Conversation, query: string): SavedReply[] {
  const values = usePlaceholderValues(conversation.contact);
  const replies = useSavedReplies().data ?? [];
  const filledReplies = replies.map((reply) => ({
    ...reply,
    body: fillTemplate(reply.body, values),
  }));
  return searchReplies(filledReplies, query);
}
