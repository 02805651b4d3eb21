import { tz } from '@date-fns/tz';
import { differenceInCalendarDays, format } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import type { Member } from '@/src/api/types';

/** Formats as "5:00 PM", "Mon, 8:00 AM" or "Mar 3, 8:00 AM" in `timeZone`, relative to `now`. */
export function formatStatusUntil(statusUntil: string, now: number, timeZone: string): string {
  const options = { in: tz(timeZone) };
  const dayCount = differenceInCalendarDays(statusUntil, now, options);
  if (dayCount === 0) return format(statusUntil, 'h:mm a', options);
  return format(statusUntil, dayCount < daysInWeek ? 'EEE, h:mm a' : 'MMM d, h:mm a', options);
}

export function describePresence(member: Member): string {
  if (member.inviteState === 'pending') return 'Invited';
  if (member.isOnCall) return 'On a call';
  return member.status === 'online' ? 'Online' : 'Offline';
}

export function formatMemberStatus(member: Member): string {
  return `Ext. ${member.extension} · ${describePresence(member)}`;
}

/** The owner has every number, and an employee has their assigned ones after joining. */
export function hasNumberAccess(member: Member, numberId: string): boolean {
  if (member.role === 'owner') return true;
  return member.inviteState === 'accepted' && member.numberIds.includes(numberId);
}
