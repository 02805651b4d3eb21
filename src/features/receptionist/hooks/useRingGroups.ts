import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listRingGroups, RING_GROUPS_QUERY_KEY, type RingGroup } from '@/src/api/ring-groups';

export function useRingGroups(): UseQueryResult<RingGroup[]> {
  return useQuery({ queryKey: RING_GROUPS_QUERY_KEY, queryFn: listRingGroups });
}
