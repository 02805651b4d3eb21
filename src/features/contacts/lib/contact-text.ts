import type { Contact } from '@/src/api/contacts';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { formatQuantity } from '@/src/shared/lib/quantity';

/** Formats as "Whitfield Dental · (415) 555-0118 · 1 more". */
export function summarizeContact({ company, phones }: Pick<Contact, 'company' | 'phones'>): string {
  const [firstPhone, ...otherPhones] = phones;
  const otherCount = otherPhones.length > 0 && `${otherPhones.length} more`;
  const parts = [company, firstPhone && formatPhoneNumber(firstPhone), otherCount];
  return parts.filter(Boolean).join(' · ');
}

export function formatContactCount(count: number): string {
  return formatQuantity(count, 'contact');
}
