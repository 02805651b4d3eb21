import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { requestStoreCheck, SUBSCRIPTIONS_QUERY_KEY, type Subscription } from '@/src/api/billing';
import { redeemUnverifiedReceipts } from '@/src/features/numbers/lib/purchase';
import { useServices } from '@/src/services';
import { useIsAppActive } from '@/src/shared/hooks/useIsAppActive';

import { useStoreVisit } from '../lib/store-visit';
import { isAwaitingPayment } from '../lib/subscription-status';

/** For the owner. At launch and on each return to the app, reports what happened in the store. */
export function BillingController(): null {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return;
    const subscriptions = queryClient.getQueryData<Subscription[]>(SUBSCRIPTIONS_QUERY_KEY);
    const shouldCheck =
      useStoreVisit.getState().isVisiting || subscriptions?.some(isAwaitingPayment);
    useStoreVisit.setState({ isVisiting: false });
    // A failure needs no message: the store keeps the receipts, and the server checks on a schedule.
    void Promise.allSettled([
      redeemUnverifiedReceipts(billing),
      shouldCheck && requestStoreCheck(),
    ]);
  }, [billing, queryClient, isAppActive]);

  return null;
}
