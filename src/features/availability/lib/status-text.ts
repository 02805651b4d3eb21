import type { Member } from '@/src/api/types';
import { formatStatusUntil } from '@/src/shared/lib/member-status';

/** Returns "Until 5:00 PM", or the status alone when no change is scheduled. */
export function summarizeStatus(member: Member, now: number, timeZone: string): string {
  if (member.statusUntil) return `Until ${formatStatusUntil(member.statusUntil, now, timeZone)}`;
  return member.status === 'online' ? 'Online' : 'Offline';
}

/** Says whether the status of `member` follows the schedule, and when it next changes. */
export function explainStatus(member: Member, now: number, timeZone: string): string {
  if (member.statusUntil) {
    const time = formatStatusUntil(member.statusUntil, now, timeZone);
    // `manual` is also the source of a status that was never changed.
    return member.statusSource === 'schedule'
      ? `By your schedule, until ${time}`
      : `Until ${time}, then by your schedule`;
  }
  return member.status === 'online'
    ? 'Business calls ring you until you switch off'
    : 'Business calls won’t ring you until you switch on';
}
