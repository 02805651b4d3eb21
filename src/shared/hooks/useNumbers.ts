import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listNumbers, NUMBERS_QUERY_KEY } from '@/src/api/numbers';
import type { PhoneNumber } from '@/src/api/types';

/** The business numbers that the signed-in member may use. */
export function useNumbers(): UseQueryResult<PhoneNumber[]> {
  return useQuery({ queryKey: NUMBERS_QUERY_KEY, queryFn: listNumbers });
}
