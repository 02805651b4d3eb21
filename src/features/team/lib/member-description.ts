import type { Member, PhoneNumber } from '@/src/api/types';
import { describePresence, formatStatusUntil } from '@/src/shared/lib/member-status';

/** Returns when `member` is back online, or their presence and the `numbers` that they can use. */
export function describeMember(
  member: Member,
  numbers: PhoneNumber[],
  now: number,
  timeZone: string,
): string {
  if (member.status === 'offline' && member.statusUntil && !member.isOnCall) {
    return `Offline until ${formatStatusUntil(member.statusUntil, now, timeZone)}`;
  }
  const labels = numbers
    .filter((number) => member.role === 'owner' || member.numberIds.includes(number.id))
    .map((number) => number.label);
  return [describePresence(member), labels.join(', ')].filter(Boolean).join(' · ');
}

export function describeOnlineCount(members: Member[]): string {
  const joinedMembers = members.filter((member) => member.inviteState === 'accepted');
  const onlineCount = joinedMembers.filter((member) => member.status === 'online').length;
  return `${onlineCount} of ${joinedMembers.length} online`;
}
