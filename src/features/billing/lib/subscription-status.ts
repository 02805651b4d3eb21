import type { Subscription } from '@/src/api/billing';
import type { Tone } from '@/src/theme';

import { formatBillingDate } from './billing-date';

export type NextStep =
  'pickNumber' | 'updatePayment' | 'resumeInStore' | 'cancelInStore' | 'resubscribe';

interface SubscriptionStatus {
  badge: { label: string; tone: Tone };
  text: string;
  /** The first step is the main one. */
  steps: NextStep[];
}

const SUSPENSION_REASONS = {
  unpaid: 'The renewal wasn’t paid.',
  expired: 'The subscription was cancelled and has ended.',
  refunded: 'The last payment was refunded.',
};

const UNPAID_SLOT: SubscriptionStatus = {
  badge: { label: 'Unpaid', tone: 'error' },
  text: 'The renewal wasn’t paid, and the store may try again. Cancel it there if you don’t need it.',
  steps: ['cancelInStore'],
};

/** Whether a payment is outstanding, so that the store may report a change at any time. */
export function isAwaitingPayment({ state }: Subscription): boolean {
  return state !== 'active' && state !== 'cancelled';
}

/** Includes a subscription whose payment failed, since the store retries it. */
export function canStillCharge({ state }: Subscription): boolean {
  return state !== 'cancelled' && state !== 'expired' && state !== 'refunded';
}

export function describeSubscription(subscription: Subscription): SubscriptionStatus {
  const { state, number, periodEndsAt, graceEndsAt } = subscription;
  const periodEnd = periodEndsAt && formatBillingDate(periodEndsAt);
  switch (state) {
    case 'pending':
      return {
        badge: { label: 'Pending', tone: 'warning' },
        text: 'The store is still processing your payment. You don’t need to pay again.',
        steps: [],
      };
    case 'active': {
      const renewal = periodEnd ? `Renews ${periodEnd}.` : 'Renews every month.';
      return number
        ? { badge: { label: 'Active', tone: 'success' }, text: renewal, steps: [] }
        : {
            badge: { label: 'Paid', tone: 'success' },
            text: `${renewal} Pick a number at no extra cost, or cancel in the store.`,
            steps: ['pickNumber', 'cancelInStore'],
          };
    }
    case 'cancelled':
      return {
        badge: { label: 'Cancelled', tone: 'neutral' },
        text: number
          ? `Works until ${periodEnd}, and is then suspended.`
          : `Paid until ${periodEnd}. You won’t be charged again.`,
        steps: number ? ['resumeInStore'] : [],
      };
    case 'past_due':
      return {
        badge: { label: 'Renewal failed', tone: 'warning' },
        text: `The store couldn’t take your payment. Pay by ${formatBillingDate(graceEndsAt!)} to keep ${number ? 'this number working' : 'this subscription'}.`,
        steps: ['updatePayment'],
      };
    default:
      return number ? describeLapsedSubscription(state, number.state === 'suspended') : UNPAID_SLOT;
  }
}

function describeLapsedSubscription(
  state: keyof typeof SUSPENSION_REASONS,
  isNumberSuspended: boolean,
): SubscriptionStatus {
  const reason = SUSPENSION_REASONS[state];
  return {
    badge: { label: isNumberSuspended ? 'Suspended' : 'Unpaid', tone: 'error' },
    text: isNumberSuspended
      ? `${reason} You can’t call, take calls or send texts until you pay. Incoming texts are still saved.`
      : reason,
    steps: state === 'unpaid' ? ['updatePayment', 'resubscribe'] : ['resubscribe'],
  };
}
