import { split } from 'split-sms';

/** In UTF-16 code units, as on the server. */
export const MAX_TEXT_LENGTH = 1600;

interface TextLength {
  segmentCount: number;
  /** Negative when the text exceeds `MAX_TEXT_LENGTH`. */
  remainingLength: number;
}

/** Measures `text` as it will be sent: without leading and trailing whitespace. */
export function measureText(text: string): TextLength {
  const body = text.trim();
  return {
    segmentCount: split(body, { summary: true }).parts.length,
    remainingLength: MAX_TEXT_LENGTH - body.length,
  };
}

/** Formats as "2 texts · 1,439 left". Returns null for a single segment. */
export function describeTextLength({ segmentCount, remainingLength }: TextLength): string | null {
  const count = Math.abs(remainingLength).toLocaleString('en-US');
  if (remainingLength < 0) {
    return `Too long to send. Remove ${count} ${remainingLength === -1 ? 'character' : 'characters'}.`;
  }
  return segmentCount > 1 ? `${segmentCount} texts · ${count} left` : null;
}
