import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { BILLING_QUERY_KEY } from '@/src/api/billing';
import { NUMBERS_QUERY_KEY, releaseNumber, updateNumber } from '@/src/api/numbers';
import type { PhoneNumber } from '@/src/api/types';
import { playErrorHaptic } from '@/src/shared/lib/haptics';

/** The mutation takes the route in the editor, and saves it first if it replaces a menu. */
export function useReleaseNumber(
  number: PhoneNumber,
): UseMutationResult<void, Error, PhoneNumber['route']> {
  const queryClient = useQueryClient();
  const { id, label, assignedMemberIds } = number;

  return useMutation({
    mutationFn: async (route) => {
      if (number.route.type === 'menu' && route.type !== 'menu') {
        await updateNumber(id, { label, assignedMemberIds, route });
      }
      await releaseNumber(id);
    },
    onError: playErrorHaptic,
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: NUMBERS_QUERY_KEY }),
        queryClient.invalidateQueries({ queryKey: BILLING_QUERY_KEY }),
      ]),
  });
}
