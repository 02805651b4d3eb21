import type { Invoice } from '@/src/api/billing';
import { formatMoney } from '@/src/features/numbers/lib/price';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import type { Tone } from '@/src/theme';

export const INVOICE_BADGES: Record<Invoice['state'], { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

export function formatAmount({ amount, currency }: Invoice): string {
  return formatMoney(amount, currency);
}

export function describeItem({ e164 }: Invoice): string {
  return e164 ? formatPhoneNumber(e164) : 'Business number';
}
