import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { BILLING_QUERY_KEY, listSubscriptions } from '@/src/api/billing';
import { NUMBERS_QUERY_KEY } from '@/src/api/numbers';
import { redeemUnverifiedReceipts, subscribeToSlot } from '@/src/features/numbers/lib/purchase';
import { BillingError, useServices, type BillingService } from '@/src/services';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { playErrorHaptic } from '@/src/shared/lib/haptics';

import { isAwaitingPayment } from '../lib/subscription-status';

/** Presents the payment sheet only if no earlier payment covers `sku`, so a retry is safe. */
async function restoreSubscription(billing: BillingService, sku: string): Promise<void> {
  await redeemUnverifiedReceipts(billing);
  const subscriptions = (await listSubscriptions()).filter((row) => row.sku === sku);
  if (subscriptions.some(({ state }) => state === 'pending')) throw new BillingError('pending');
  if (subscriptions.every(isAwaitingPayment)) await subscribeToSlot(billing, sku);
}

export function useResubscribe(sku: string): UseMutationResult<void, Error, void> {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => restoreSubscription(billing, sku),
    scope: { id: 'resubscribe' },
    onSuccess: () => showToast('Your subscription is active again'),
    onError: playErrorHaptic,
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: BILLING_QUERY_KEY }),
        queryClient.invalidateQueries({ queryKey: NUMBERS_QUERY_KEY }),
      ]),
  });
}
