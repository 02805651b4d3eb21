import type { PhoneNumber } from '@/src/api/types';
import { useNumbers } from '@/src/shared/hooks/useNumbers';

/** The signed-in member's numbers that are suspended for lack of payment. */
export function useSuspendedNumbers(): PhoneNumber[] {
  return useNumbers().data?.filter(({ state }) => state === 'suspended') ?? [];
}
