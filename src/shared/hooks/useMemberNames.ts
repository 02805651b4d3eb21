import { useQuery } from '@tanstack/react-query';

import { listRemovedMembers, REMOVED_MEMBERS_QUERY_KEY, type MemberName } from '@/src/api/members';

import { useMembers } from './useMembers';

/** Returns everyone whom the history can name: the team, and those removed from it. */
export function useMemberNames(): MemberName[] {
  const members = useMembers();
  const removedMembers = useQuery({
    queryKey: REMOVED_MEMBERS_QUERY_KEY,
    queryFn: listRemovedMembers,
  });
  return [...(members.data ?? []), ...(removedMembers.data ?? [])];
}
