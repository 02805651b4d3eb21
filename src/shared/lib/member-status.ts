import type { Member } from '@/src/api/types';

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
