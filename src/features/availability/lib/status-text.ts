import type { Member } from '@/src/api/types';
import { formatStatusUntil } from '@/src/shared/lib/member-status';

/** Returns "Until 5:00 PM", or the status alone when no change is scheduled. */
export function summarizeStatus(member: Member, now: number, timeZone: string): string {
  if (member.statusUntil) return `Until ${formatStatusUntil(member.statusUntil, now, timeZone)}`;
  return member.status === 'online' ? 'Online' : 'Offline';
}

/** Says what set the status of `member`, and when it next changes. */
export function explainStatus(member: Member, now: number, timeZone: string): string {
  if (member.statusUntil) {
    const source = member.statusSource === 'schedule' ? 'By your schedule' : 'Set by you';
    return `${source}, until ${formatStatusUntil(member.statusUntil, now, timeZone)}`;
  }
  return member.status === 'online'
    ? 'Business calls ring you until you switch off'
    : 'Business calls won’t ring you until you switch on';
}
