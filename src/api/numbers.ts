import { api } from './request';
import type { PhoneNumber } from './types';

export const NUMBERS_QUERY_KEY = ['numbers'];

export function listNumbers(): Promise<PhoneNumber[]> {
  return api.get('/numbers');
}
