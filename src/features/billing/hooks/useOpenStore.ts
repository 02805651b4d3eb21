import { useServices } from '@/src/services';
import { useToast } from '@/src/shared/feedback/ToastProvider';

import { useStoreVisit } from '../lib/store-visit';

/** Returns a function that opens the store's subscription page, for `sku` where it has one. */
export function useOpenStore(): (sku?: string) => void {
  const { billing } = useServices();
  const showToast = useToast();
  return (sku) => {
    useStoreVisit.setState({ isVisiting: true });
    billing.openSubscriptionManagement(sku).catch(() => {
      showToast('We couldn’t open the store. Look for Subscriptions in your store account.', {
        tone: 'error',
      });
    });
  };
}
