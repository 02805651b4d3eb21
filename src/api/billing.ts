import { api } from './request';
import type { Schemas } from './types';

export type Offer = Schemas['Offer'];

export const OFFER_QUERY_KEY = ['billing', 'offer'];

export function getOffer(): Promise<Offer> {
  return api.get('/billing/offer');
}

export function verifyReceipt(receipt: string): Promise<void> {
  return api.post('/billing/receipts', { body: { receipt } });
}
