import type { Message, TimelineEntry } from '@/src/api/timeline';
import { getFirstName } from '@/src/shared/lib/names';

const FAILURE_DESCRIPTIONS: Record<NonNullable<Message['failureReason']>, string> = {
  landline: 'Not delivered: this number is a landline',
  carrier_blocked: 'Not delivered: blocked by the carrier',
  unreachable: 'Not delivered: their phone couldn’t be reached',
  opted_out: 'Not sent: the customer opted out',
  number_inactive: 'Not sent: your business number isn’t active',
  refused: 'Not sent: the carrier refused it',
  unconfirmed: 'The carrier didn’t confirm this text',
};

const STATE_DESCRIPTIONS: Record<Message['state'], string> = {
  queued: 'Sending…',
  sent: 'Sent',
  delivered: 'Delivered',
  failed: 'Not delivered',
  received: 'Received',
};

const AUTOMATIC_SENDERS: Partial<Record<Message['origin'], string>> = {
  consent_reply: 'Auto-reply',
  auto_reply: 'Auto-reply',
  receptionist: 'Receptionist',
};

export function describeMessageState({ state, failureReason }: Message): string {
  return failureReason ? FAILURE_DESCRIPTIONS[failureReason] : STATE_DESCRIPTIONS[state];
}

/** Names the teammate behind `entry`, in full: "You" for `memberId` itself. */
export function describeActor(entry: TimelineEntry, memberId: string): string {
  const automaticSender = entry.message && AUTOMATIC_SENDERS[entry.message.origin];
  if (automaticSender) return automaticSender;
  return entry.actorId === memberId ? 'You' : (entry.actorName ?? 'Former teammate');
}

/** Like `describeActor`, with a teammate's first name only. */
export function describeActorBriefly(entry: TimelineEntry, memberId: string): string {
  const actor = describeActor(entry, memberId);
  return entry.actorName ? getFirstName(actor) : actor;
}
