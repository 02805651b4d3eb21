import type { Member } from '@/src/api/types';
import { formatStatusUntil } from '@/src/shared/lib/member-status';

/** Returns "Until 5:00 PM", or the status alone when no change is scheduled. */
export function summarizeStatus(member: Member, now: number, timeZone: string): string {
  if (member.statusUntil) return `Until ${formatStatusUntil(member.statusUntil, now, timeZone)}`;
  return member.status === 'online' ? 'Online' : 'Offline';
}
