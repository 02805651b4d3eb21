import { getErrorCode, getErrorMessage, NO_CONNECTION_MESSAGE } from '@/src/api/errors';
import { BillingError } from '@/src/services';

export interface PurchaseFailure {
  tone: 'error' | 'primary';
  title: string;
  message: string;
  /** True when the owner should choose another number. */
  isNumberUnavailable?: boolean;
}

export const PENDING_PAYMENT: PurchaseFailure = {
  tone: 'primary',
  title: 'Your payment is pending',
  message: 'The store is still processing it. Once it goes through, you won’t need to pay again.',
};

export function describePurchaseFailure(error: unknown): PurchaseFailure {
  const failure = { tone: 'error', message: getErrorMessage(error) } as const;
  switch (error instanceof BillingError ? error.reason : getErrorCode(error)) {
    case 'cancelled':
      return { tone: 'primary', title: 'Purchase cancelled', message: 'You weren’t charged.' };
    case 'pending':
    case 'payment_pending':
      return PENDING_PAYMENT;
    case 'declined':
    case 'payment_declined':
      return { ...failure, title: 'Your payment was declined' };
    case 'unavailable':
      return { ...failure, title: 'The store is unavailable' };
    case 'number_taken':
    case 'provider_refused':
      return { ...failure, title: 'We couldn’t get this number', isNumberUnavailable: true };
    case 'provider_timeout':
      return { ...failure, title: 'Your number isn’t set up yet' };
    case 'store_timeout':
      return {
        ...failure,
        title: 'We couldn’t confirm your payment',
        message: `${failure.message} Try again. You won’t be charged twice.`,
      };
    case 'no_connection':
    case 'timeout':
      return {
        ...failure,
        title: NO_CONNECTION_MESSAGE,
        message: 'Reconnect and try again. You won’t be charged twice.',
      };
    default:
      return { ...failure, title: 'We couldn’t finish your purchase' };
  }
}
