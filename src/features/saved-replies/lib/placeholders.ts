export const PLACEHOLDERS = {
  firstName: '{first name}',
  senderName: '{my name}',
  businessName: '{business name}',
} as const;

export interface PlaceholderValues {
  /** Null when the contact has no name or is a company. */
  firstName: string | null;
  senderName: string;
  businessName: string;
}

const BRACED_TEXT = /(\{+[^{}]*\}+)/g;
/** Text in braces, or an unpaired brace with its adjacent word. */
const BRACE_FRAGMENT = /\{[^{}\n]{0,30}\}|\{\w*(?: name)?|(?:\w{1,30} )?\w{0,30}\}/i;
const BRACKETED_TEXT = /[[(<][^[\]()<>]*[\])>]/g;
const SENTENCE_START = /(?:^|\n|[.!?] ) *$/;
const LOWERCASE_FIRST_WORD = /^\p{Ll}[\p{Ll}'’]*(?=[.,!?]?(?:\s|$))/u;

function getComparisonKey(text: string): string {
  return text.toLowerCase().replace(/[\s\p{Cf}_\-{}[\]()<>]/gu, '');
}

/** Looks `text` up regardless of case, spacing, underscores and the kind of brackets. */
function findPlaceholderName(text: string): keyof PlaceholderValues | undefined {
  const names = Object.keys(PLACEHOLDERS) as (keyof PlaceholderValues)[];
  return names.find((name) => getComparisonKey(PLACEHOLDERS[name]) === getComparisonKey(text));
}

function replacePlaceholders(template: string, values: PlaceholderValues): string {
  return template.replace(BRACED_TEXT, (text) => {
    const name = findPlaceholderName(text);
    return name ? (values[name] ?? '') : text;
  });
}

/** Returns alternating parts: literal text at even indexes, text in braces at odd indexes. */
export function splitTemplate(template: string): string[] {
  return template.split(BRACED_TEXT);
}

/** Returns the first part of `template` that resembles a placeholder but would not be filled. */
export function findInvalidPlaceholder(template: string): string | undefined {
  const text = replacePlaceholders(template, { firstName: '', senderName: '', businessName: '' });
  return BRACE_FRAGMENT.exec(text)?.[0] ?? text.match(BRACKETED_TEXT)?.find(findPlaceholderName);
}

function capitalizeFirstWord(text: string): string {
  return text.replace(LOWERCASE_FIRST_WORD, (word) => word.charAt(0).toUpperCase() + word.slice(1));
}

/** Joins the text on both sides of an omitted name, without the punctuation that set it off. */
function joinWithoutName(before: string, after: string): string {
  const isPossessive = /^['’]s\b/.test(after);
  const remainder = isPossessive ? `your${after.slice(2)}` : after;
  if (SENTENCE_START.test(before)) {
    return before + capitalizeFirstWord(remainder.replace(/^[ ,.:;!?–—-]+/, ''));
  }
  if (isPossessive) return before + remainder;
  return before.replace(/[ ,]+$/, '').replace(/\bDear$/, 'Hello') + remainder;
}

function removeFirstName(template: string): string {
  return replacePlaceholders(template, PLACEHOLDERS)
    .split(PLACEHOLDERS.firstName)
    .reduce(joinWithoutName);
}

/** Substitutes in a single pass, so a value that contains a placeholder stays literal. */
export function fillTemplate(template: string, values: PlaceholderValues): string {
  const text = values.firstName === null ? removeFirstName(template) : template;
  return replacePlaceholders(text, values).trim();
}

export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces `selection` with `placeholder`, separated by a space from an adjacent word. */
export function insertPlaceholder(
  template: string,
  placeholder: string,
  { start, end }: TextSelection,
): { text: string; cursorIndex: number } {
  const before = template.slice(0, start).replace(/[\p{L}\p{N},.!?}]$/u, '$& ');
  const after = template.slice(end).replace(/^[\p{L}\p{N}{]/u, ' $&');
  return { text: before + placeholder + after, cursorIndex: before.length + placeholder.length };
}
