import { useMembers } from '@/src/shared/hooks/useMembers';

export function useHasTeammates(): boolean {
  const { data: members = [] } = useMembers();
  return members.filter(({ inviteState }) => inviteState === 'accepted').length > 1;
}
