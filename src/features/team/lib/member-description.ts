import type { Member, PhoneNumber } from '@/src/api/types';
import { describePresence } from '@/src/shared/lib/member-status';

/** Returns the presence of `member` and the labels of the `numbers` that they can use. */
export function describeMember(member: Member, numbers: PhoneNumber[]): string {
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
