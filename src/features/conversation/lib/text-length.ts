import { split } from 'split-sms';

import { formatQuantity } from '@/src/shared/lib/quantity';

/** In UTF-16 code units, as on the server. */
export const MAX_TEXT_LENGTH = 1600;

interface TextLength {
  segmentCount: number;
  /** Negative when the text exceeds `MAX_TEXT_LENGTH`. */
  remainingLength: number;
  isTooLong: boolean;
}

/** Measures `text` as it will be sent: without leading and trailing whitespace. */
export function measureText(text: string): TextLength {
  const body = text.trim();
  return {
    segmentCount: split(body, { summary: true }).parts.length,
    remainingLength: MAX_TEXT_LENGTH - body.length,
    isTooLong: body.length > MAX_TEXT_LENGTH,
  };
}

/** Formats as "2 texts · 1,439 left". Returns null for a single segment. */
export function describeTextLength({
  segmentCount,
  remainingLength,
  isTooLong,
}: TextLength): string | null {
  if (isTooLong) return `Too long by ${formatQuantity(-remainingLength, 'character')}`;
  if (segmentCount <= 1) return null;
  return `${segmentCount} texts · ${remainingLength.toLocaleString('en-US')} left`;
}
