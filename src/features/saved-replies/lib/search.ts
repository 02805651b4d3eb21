import type { SavedReply } from '@/src/api/saved-replies';
import { createWordMatcher } from '@/src/shared/lib/search-text';

/** Returns the replies that contain every word of `query`, with title matches first. */
export function searchReplies(replies: SavedReply[], query: string): SavedReply[] {
  const isMatch = createWordMatcher(query);

  const matches = replies.filter(({ title, body }) => isMatch(`${title} ${body}`));
  return [
    ...matches.filter(({ title }) => isMatch(title)),
    ...matches.filter(({ title }) => !isMatch(title)),
  ];
}
