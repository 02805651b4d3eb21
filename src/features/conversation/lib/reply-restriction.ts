import type { Conversation } from '@/src/api/conversations';
import type { PhoneNumber } from '@/src/api/types';

export type ReplyRestriction =
  'numberReleased' | 'numberSuspended' | 'numberPorting' | 'optedOut' | 'cannotReply';

/** Returns why `conversation` cannot be texted from `number`, or null if it can. */
export function getReplyRestriction(
  conversation: Conversation,
  number: PhoneNumber | undefined,
): ReplyRestriction | null {
  if (number?.state === 'released') return 'numberReleased';
  if (number?.state === 'porting') return 'numberPorting';
  if (conversation.isOptedOut) return 'optedOut';
  if (number?.state === 'suspended') return 'numberSuspended';
  return conversation.canReply ? null : 'cannotReply';
}
