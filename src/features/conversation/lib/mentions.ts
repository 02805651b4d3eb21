import type { Member } from '@/src/api/types';
import { getFirstName } from '@/src/shared/lib/names';
import { normalizeSearchText } from '@/src/shared/lib/search-text';

type MentionTarget = Pick<Member, 'id' | 'displayName'>;

export interface NoteSpan {
  text: string;
  /** Empty for plain text. A first name that several members share mentions all of them. */
  memberIds: string[];
}

/** An "@" inside a word, as in an email address, starts no mention. */
const MENTION_START = /(?<![\p{L}\p{N}])@/gu;
const PARTIAL_MENTION = /(?<![\p{L}\p{N}])@([^\s@]*)$/u;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Returns the length of the member's full or first name at the start of `text`, or 0. */
function measureNameMatch(text: string, { displayName }: MentionTarget): number {
  const matchedName = [displayName, getFirstName(displayName)].find(
    (name) =>
      normalizeSearchText(text.slice(0, name.length)) === normalizeSearchText(name) &&
      !WORD_CHARACTER.test(text.charAt(name.length)),
  );
  return matchedName?.length ?? 0;
}

/** Splits `body` into plain text and mentions of `members`. The longest matching name wins. */
export function splitMentions(body: string, members: MentionTarget[]): NoteSpan[] {
  const spans: NoteSpan[] = [];
  let offset = 0;
  for (const { index } of body.matchAll(MENTION_START)) {
    const lengths = members.map((member) => measureNameMatch(body.slice(index + 1), member));
    const nameLength = Math.max(0, ...lengths);
    if (nameLength === 0 || index < offset) continue;
    const memberIds = members
      .filter((_, memberIndex) => lengths[memberIndex] === nameLength)
      .map(({ id }) => id);
    spans.push({ text: body.slice(offset, index), memberIds: [] });
    offset = index + 1 + nameLength;
    spans.push({ text: body.slice(index, offset), memberIds });
  }
  spans.push({ text: body.slice(offset), memberIds: [] });
  return spans.filter(({ text }) => text !== '');
}

export function listMentionedIds(body: string, members: MentionTarget[]): string[] {
  return [...new Set(splitMentions(body, members).flatMap(({ memberIds }) => memberIds))];
}

/** Returns the members whose names complete the "@…" that ends `textBeforeCursor`. */
export function suggestMembers<T extends MentionTarget>(
  textBeforeCursor: string,
  members: T[],
): T[] {
  const query = PARTIAL_MENTION.exec(textBeforeCursor)?.[1];
  if (query === undefined) return [];
  return members.filter(({ displayName }) =>
    displayName
      .split(' ')
      .some((word) => normalizeSearchText(word).startsWith(normalizeSearchText(query))),
  );
}

/** Completes the "@…" with the member's first name, or the full name when another shares it. */
export function completeMention(
  textBeforeCursor: string,
  { displayName }: MentionTarget,
  members: MentionTarget[],
): string {
  const shortMention = `@${getFirstName(displayName)}`;
  const isAmbiguous = listMentionedIds(shortMention, members).length > 1;
  const mention = isAmbiguous ? `@${displayName}` : shortMention;
  return textBeforeCursor.replace(PARTIAL_MENTION, () => `${mention} `);
}
