import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { AUTO_REPLIES_QUERY_KEY, listAutoReplies, type AutoReplies } from '@/src/api/auto-replies';

export function useAutoReplies(): UseQueryResult<AutoReplies[]> {
  return useQuery({ queryKey: AUTO_REPLIES_QUERY_KEY, queryFn: listAutoReplies });
}
