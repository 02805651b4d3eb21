import { radius } from '@/src/theme';

/** The corner on the sender's side, and the corners between the bubbles of a group. */
export const JOINED_CORNER_RADIUS = 6;

export const BUBBLE_STYLE = {
  maxWidth: '82%',
  paddingHorizontal: 14,
  paddingVertical: 9,
  borderWidth: 1,
  borderRadius: radius.card,
} as const;
