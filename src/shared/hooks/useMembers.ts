import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMembers, MEMBERS_QUERY_KEY } from '@/src/api/members';
import type { Member } from '@/src/api/types';

function sortInviteesLast(members: Member[]): Member[] {
  return [
    ...members.filter((member) => member.inviteState === 'accepted'),
    ...members.filter((member) => member.inviteState === 'pending'),
  ];
}

export function useMembers(): UseQueryResult<Member[]> {
  return useQuery({ queryKey: MEMBERS_QUERY_KEY, queryFn: listMembers, select: sortInviteesLast });
}
