import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';
import { callApi } from './api';

/** Pays for the business's next slot, as the store's sheet and the app would. */
export async function payForSlot(token: string): Promise<void> {
  const { sku } = await callApi<Schemas['Offer']>('GET', '/billing/offer', { token });
  const body = { receipt: `${sku}:${randomUUID()}:approve` };
  await callApi('POST', '/billing/receipts', { token, body });
}

function searchNumbers(token: string, areaCode: string): Promise<Schemas['AvailableNumber'][]> {
  return callApi('GET', `/numbers/available?query=${areaCode}`, { token });
}

/** Returns the first number for sale in `areaCode`. Give each test its own area code. */
export async function findAvailableNumber(token: string, areaCode: string): Promise<string> {
  const [number] = await searchNumbers(token, areaCode);
  if (!number) throw new Error(`No number is left in areaCode=${areaCode}.`);
  return number.e164;
}

/** Buys a number for the owner with `token`. It routes to that owner. */
export async function buyNumber(token: string, areaCode = '206'): Promise<Schemas['PhoneNumber']> {
  await payForSlot(token);
  for (const { e164 } of await searchNumbers(token, areaCode)) {
    try {
      return await callApi('POST', '/numbers', { token, body: { e164 } });
    } catch (error) {
      // A parallel test may have bought this number since the search.
      if (!String(error).includes('number_taken')) throw error;
    }
  }
  throw new Error(`No number is left in areaCode=${areaCode}.`);
}

/** Changes the route of `number`, and keeps its current label and assigned members. */
export async function routeNumber(
  token: string,
  number: { id: string },
  route: Schemas['Target'],
): Promise<Schemas['PhoneNumber']> {
  const numbers = await callApi<Schemas['PhoneNumber'][]>('GET', '/numbers', { token });
  const body = { ...numbers.find(({ id }) => id === number.id), route };
  return callApi('PUT', `/numbers/${number.id}`, { token, body });
}
