import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listSubscriptions, SUBSCRIPTIONS_QUERY_KEY, type Subscription } from '@/src/api/billing';

export function useSubscriptions(): UseQueryResult<Subscription[]> {
  return useQuery({ queryKey: SUBSCRIPTIONS_QUERY_KEY, queryFn: listSubscriptions });
}
