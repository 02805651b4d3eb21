import { api } from './request';
import type { PhoneNumber, Schemas } from './types';

export type AvailableNumber = Schemas['AvailableNumber'];

export const NUMBERS_QUERY_KEY = ['numbers'];
export const AVAILABLE_NUMBERS_QUERY_KEY = ['available-numbers'];

export function listNumbers(): Promise<PhoneNumber[]> {
  return api.get('/numbers');
}

export function searchNumbers(query: string): Promise<AvailableNumber[]> {
  return api.get('/numbers/available', { query: { query } });
}

/** Rejects with the code `payment_required` when the business has no free paid slot. */
export function buyNumber(e164: string): Promise<PhoneNumber> {
  return api.post('/numbers', { body: { e164 } });
}

export function updateNumber(
  numberId: string,
  body: Schemas['PhoneNumberRequest'],
): Promise<PhoneNumber> {
  return api.put('/numbers/{numberId}', { path: { numberId }, body });
}

export function releaseNumber(numberId: string): Promise<void> {
  return api.delete('/numbers/{numberId}', { path: { numberId } });
}
