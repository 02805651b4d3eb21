import { findPhoneNumbersInText } from 'libphonenumber-js/max';
import { find } from 'linkifyjs';

import { DEFAULT_REGION } from '@/src/shared/lib/phone-number';

const SAFE_URL_PATTERN = /^(https?|mailto):/i;

/** `target` is a URL, or an E.164 number. */
export interface TextLink {
  kind: 'url' | 'phone';
  target: string;
}

interface TextSpan {
  text: string;
  link?: TextLink;
}

/** Splits `body` into plain and linked spans, whose texts concatenate to `body`. */
export function splitIntoSpans(body: string): TextSpan[] {
  const urls = find(body, { defaultProtocol: 'https' })
    .filter(({ href }) => SAFE_URL_PATTERN.test(href))
    .map(({ start, end, href }) => ({ start, end, link: { kind: 'url', target: href } as const }));
  const phoneNumbers = findPhoneNumbersInText(body, DEFAULT_REGION).map((match) => ({
    start: match.startsAt,
    end: match.endsAt,
    link: { kind: 'phone', target: match.number.number } as const,
  }));

  const matches = [...urls, ...phoneNumbers].sort((first, second) => first.start - second.start);
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const { start, end, link } of matches) {
    // Digits inside a URL belong to the URL.
    if (start < offset) continue;
    spans.push({ text: body.slice(offset, start) }, { text: body.slice(start, end), link });
    offset = end;
  }
  return [...spans, { text: body.slice(offset) }].filter(({ text }) => text !== '');
}
