import type { Locator, Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { formatPhoneNumber } from '../../src/shared/lib/phone-number';

import { callApi } from './api';

export function submitPort(
  token: string,
  e164: string,
  carrier = 'Coastline Wireless',
): Promise<Schemas['Port']> {
  const body = { e164, carrier, accountNumber: '48213-07', pin: '1234', holderName: 'Maya Chen' };
  return callApi('POST', '/ports', { token, body });
}

export async function fillPortRequest(phone: Page, e164: string): Promise<void> {
  await phone.getByLabel('Number to port').fill(formatPhoneNumber(e164));
  await phone.getByLabel('Current carrier').fill('Coastline Wireless');
  await phone.getByLabel('Account number').fill('48213-07');
  await phone.getByLabel('Transfer PIN').fill('739184');
  await phone.getByLabel('Account holder').fill('Maya Chen');
}

/** Switches the simulator page to Ports, and returns the card of the open port of `e164`. */
export async function openPortCard(simulator: Page, e164: string): Promise<Locator> {
  await simulator.getByRole('tab', { name: 'Ports' }).click();
  return simulator.getByRole('listitem', { name: formatPhoneNumber(e164) });
}

export function pressCardButton(card: Locator, name: string): Promise<void> {
  return card.getByRole('button', { name, exact: true }).click();
}
