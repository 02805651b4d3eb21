import type { Member } from '@/src/api/types';

export function describePresence(member: Member): string {
  if (member.inviteState === 'pending') return 'Invited';
  if (member.isOnCall) return 'On a call';
  return member.status === 'online' ? 'Online' : 'Offline';
}

export function formatMemberStatus(member: Member): string {
  return `Ext. ${member.extension} · ${describePresence(member)}`;
}
