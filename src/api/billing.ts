import { api } from './request';
import type { Schemas } from './types';

export type Offer = Schemas['Offer'];
export type Subscription = Schemas['Subscription'];
export type Invoice = Schemas['Invoice'];
export type InvoicePage = Schemas['InvoicePage'];

export const BILLING_QUERY_KEY = ['billing'];
export const OFFER_QUERY_KEY = [...BILLING_QUERY_KEY, 'offer'];
export const SUBSCRIPTIONS_QUERY_KEY = [...BILLING_QUERY_KEY, 'subscriptions'];
export const INVOICES_QUERY_KEY = [...BILLING_QUERY_KEY, 'invoices'];

export function getOffer(): Promise<Offer> {
  return api.get('/billing/offer');
}

export function verifyReceipt(receipt: string): Promise<void> {
  return api.post('/billing/receipts', { body: { receipt } });
}

export function listSubscriptions(): Promise<Subscription[]> {
  return api.get('/billing/subscriptions');
}

export function listInvoices(cursor?: string): Promise<InvoicePage> {
  return api.get('/billing/invoices', { query: { cursor } });
}

/** Has the server check every subscription with the store. A change arrives as a socket event. */
export function requestStoreCheck(): Promise<void> {
  return api.post('/billing/refresh');
}
