import type { Page } from '@playwright/test';

import { formatPhoneNumber } from '../../src/shared/lib/phone-number';

/** From Number Search, opens the checkout of `e164`. */
export async function openCheckout(phone: Page, e164: string): Promise<void> {
  await phone.getByRole('searchbox').fill(`(${e164.slice(2, 5)})`);
  await phone.getByRole('button', { name: formatPhoneNumber(e164) }).click();
}

export async function subscribeWithCard(phone: Page, cardNumber: string): Promise<void> {
  await phone.getByRole('button', { name: 'Subscribe for $4.99 a month' }).click();
  await payWithCard(phone, cardNumber);
}

/** Submits the open payment sheet. */
export async function payWithCard(phone: Page, cardNumber: string): Promise<void> {
  await phone.getByLabel('Card number').fill(cardNumber);
  await phone.getByLabel('Expiry').fill('12/39');
  await phone.getByLabel('CVC').fill('123');
  await phone.getByRole('button', { name: 'Pay', exact: true }).click();
}

export const APPROVED_CARD = '4242 4242 4242 4242';
export const DECLINED_CARD = '4000 0000 0000 0002';
export const PENDING_CARD = '4000 0000 0000 0077';
