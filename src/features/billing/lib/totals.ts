import type { Subscription } from '@/src/api/billing';
import { formatPrice } from '@/src/features/numbers/lib/price';

export function listRenewingSubscriptions(subscriptions: Subscription[]): Subscription[] {
  return subscriptions.filter(({ state }) => state === 'active' || state === 'past_due');
}

/** Formats the sum of the prices that renew, for each currency. Returns null when none does. */
export function formatMonthlyTotal(subscriptions: Subscription[]): string | null {
  const totals = new Map<string, number>();
  for (const { currency, monthlyPrice } of listRenewingSubscriptions(subscriptions)) {
    totals.set(currency, (totals.get(currency) ?? 0) + monthlyPrice);
  }
  const prices = [...totals].map(([currency, monthlyPrice]) =>
    formatPrice({ currency, monthlyPrice }),
  );
  return prices.join(' + ') || null;
}
