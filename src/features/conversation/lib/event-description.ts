import type { TimelineEntry } from '@/src/api/timeline';
import { getFirstName } from '@/src/shared/lib/names';
import type { IconName } from '@/src/shared/ui/Icon';

import { describeActorBriefly } from './actor-name';

export type EventKind = Exclude<TimelineEntry['kind'], 'message' | 'call' | 'note'>;

export const EVENT_ICONS: Record<EventKind, IconName> = {
  opted_in: 'message-check-outline',
  opted_out: 'message-off-outline',
  assigned: 'account-check-outline',
  unassigned: 'account-minus-outline',
  marked_done: 'check-circle-outline',
  reopened: 'restore',
};

function describeAssignee(entry: TimelineEntry, memberId: string): string {
  if (entry.assigneeId === memberId) return 'you';
  return entry.assigneeName ? getFirstName(entry.assigneeName) : 'a former teammate';
}

/** Describes an event to the member `memberId`. An event without an actor happened by itself. */
export function describeEvent(kind: EventKind, entry: TimelineEntry, memberId: string): string {
  const actor = entry.actorId && describeActorBriefly(entry, memberId);
  switch (kind) {
    case 'opted_in':
      return 'Opted back in to texts';
    case 'opted_out':
      return actor ? `${actor} opted this customer out` : 'Opted out of texts';
    case 'assigned':
      if (actor && entry.actorId === entry.assigneeId) return `${actor} took this conversation`;
      return `${actor ? `${actor} assigned this` : 'Assigned'} to ${describeAssignee(entry, memberId)}`;
    case 'unassigned':
      return actor ? `${actor} unassigned this` : 'Unassigned';
    case 'marked_done':
      return actor ? `${actor} marked this done` : 'Marked done';
    case 'reopened':
      return actor ? `${actor} reopened this` : 'Reopened';
  }
}
