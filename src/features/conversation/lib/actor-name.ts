import type { Message, TimelineEntry } from '@/src/api/timeline';
import { getFirstName } from '@/src/shared/lib/names';

const AUTOMATIC_SENDERS: Partial<Record<Message['origin'], string>> = {
  consent_reply: 'Auto-reply',
  auto_reply: 'Auto-reply',
  receptionist: 'Receptionist',
};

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
