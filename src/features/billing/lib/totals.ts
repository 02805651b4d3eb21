import type { Subscription } from '@/src/api/billing';
import { formatMoney } from '@/src/features/numbers/lib/price';

import { canStillCharge } from './subscription-status';

/** Formats the sum of what the store will charge, by currency. Returns null for no charges. */
export function formatMonthlyTotal(subscriptions: Subscription[]): string | null {
  const totals = new Map<string, number>();
  for (const { currency, monthlyPrice } of subscriptions.filter(canStillCharge)) {
    totals.set(currency, (totals.get(currency) ?? 0) + monthlyPrice);
  }
  const prices = [...totals].map(([currency, total]) => formatMoney(total, currency));
  return prices.join(' + ') || null;
}
