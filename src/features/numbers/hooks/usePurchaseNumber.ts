import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { OFFER_QUERY_KEY } from '@/src/api/billing';
import { AVAILABLE_NUMBERS_QUERY_KEY, buyNumber, NUMBERS_QUERY_KEY } from '@/src/api/numbers';
import type { PhoneNumber } from '@/src/api/types';
import { useServices } from '@/src/services';

import { runPaidAction } from '../lib/purchase';

export function usePurchaseNumber(e164: string): UseMutationResult<PhoneNumber, Error, void> {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => runPaidAction(billing, () => buyNumber(e164)),
    // A second tap waits for the first, and then finds the number bought.
    scope: { id: 'purchase-number' },
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: NUMBERS_QUERY_KEY, refetchType: 'all' }),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: OFFER_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: AVAILABLE_NUMBERS_QUERY_KEY });
    },
  });
}
