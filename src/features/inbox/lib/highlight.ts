import { stripPhoneFormatting } from '@/src/shared/lib/phone-number';

/** Keeps the first match near the middle of a two-line snippet on the narrowest phone. */
const SNIPPET_LEAD_LENGTH = 24;
const SNIPPET_LENGTH = 160;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Removes case, accents and curly apostrophes, as the server's search does. */
function foldText(text: string): string {
  return Array.from(text.normalize('NFKD').replace(/’/g, "'"))
    .map((character) => character.toLowerCase().toUpperCase())
    .join('')
    .replace(/\p{M}/gu, '');
}

/** Returns the indexes of the `characters` that are part of an occurrence of any of `terms`. */
function findTermIndexes(
  characters: string[],
  terms: string[],
  normalize: (character: string) => string,
): Set<number> {
  // Normalizing changes lengths, so each code unit records the character that it came from.
  const parts = characters.map(normalize);
  const sourceIndexes = parts.flatMap((part, index) => Array<number>(part.length).fill(index));
  const text = parts.join('');
  const matchedIndexes = new Set<number>();
  for (const term of terms.filter(Boolean)) {
    for (let start = text.indexOf(term); start >= 0; start = text.indexOf(term, start + 1)) {
      const lastIndex = sourceIndexes[start + term.length - 1]!;
      for (let index = sourceIndexes[start]!; index <= lastIndex; index++) {
        matchedIndexes.add(index);
      }
    }
  }
  return matchedIndexes;
}

function findMatchedIndexes(characters: string[], query: string): Set<number> {
  const digits = /^\+?\d+$/.exec(stripPhoneFormatting(query))?.[0];
  // North American numbers are displayed without their country code.
  for (const term of digits ? [digits, digits.replace(/^\+?1(?=\d{3})/, '')] : []) {
    const matchedIndexes = findTermIndexes(characters, [term], stripPhoneFormatting);
    if (matchedIndexes.size > 0) return matchedIndexes;
  }
  return findTermIndexes(characters, foldText(query).split(/\s+/), foldText);
}

/** Splits into code points, each with the combining marks that follow it. */
function splitCharacters(text: string): string[] {
  return text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];
}

/** Splits `text` at the words of `query`, ignoring case, accents and phone number formatting. */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const characters = splitCharacters(text);
  const matchedIndexes = findMatchedIndexes(characters, query);
  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}

/** Returns the part of `body` around the first match of `query`, on one line. */
export function buildSnippet(body: string, query: string): string {
  const characters = splitCharacters(body.trim().replace(/\s+/g, ' '));
  const matchedIndexes = findMatchedIndexes(characters, query);
  const matchIndex = characters.findIndex((_, index) => matchedIndexes.has(index));
  let start = Math.max(0, matchIndex - SNIPPET_LEAD_LENGTH);
  const spaceIndex = characters.indexOf(' ', start - 1);
  if (start > 0 && spaceIndex >= 0 && spaceIndex < matchIndex) start = spaceIndex + 1;
  const end = start + SNIPPET_LENGTH;
  const text = characters.slice(start, end).join('');
  return `${start > 0 ? '…' : ''}${text}${end < characters.length ? '…' : ''}`;
}
