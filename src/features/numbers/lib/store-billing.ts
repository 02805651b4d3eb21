import type { Subscription } from '@/src/api/billing';

/** Includes a subscription whose payment failed, since the store retries it. */
export function canStillCharge({ state }: Subscription): boolean {
  return state !== 'cancelled' && state !== 'expired' && state !== 'refunded';
}
