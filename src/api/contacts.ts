import { api } from './request';
import type { Schemas } from './types';

export type Contact = Schemas['Contact'];
export type ContactPage = Schemas['ContactPage'];
export type HistoryItem = Schemas['HistoryItem'];
export type ImportEntry = Schemas['ImportEntryRequest'];
export type ImportOutcome = Schemas['ImportOutcome'];

export const CONTACTS_QUERY_KEY = ['contacts'];

export function getContactListQueryKey(query: string): string[] {
  return [...CONTACTS_QUERY_KEY, query ? 'search' : 'list', query];
}

export function getContactQueryKey(contactId: string): string[] {
  return [...CONTACTS_QUERY_KEY, 'detail', contactId];
}

export function getContactHistoryQueryKey(contactId: string): string[] {
  return [...CONTACTS_QUERY_KEY, 'history', contactId];
}

export function listContacts(query: string, cursor: string | undefined): Promise<ContactPage> {
  return api.get('/contacts', { query: { query: query || undefined, cursor } });
}

export function getContactSnapshot(): Promise<ContactPage> {
  return api.get('/contacts/snapshot');
}

export function getContact(contactId: string): Promise<Contact> {
  return api.get('/contacts/{contactId}', { path: { contactId } });
}

export function createContact(body: Schemas['ContactInputRequest']): Promise<Contact> {
  return api.post('/contacts', { body });
}

export function updateContact(
  contactId: string,
  body: Schemas['ContactInputRequest'],
): Promise<Contact> {
  return api.put('/contacts/{contactId}', { path: { contactId }, body });
}

export function deleteContact(contactId: string): Promise<void> {
  return api.delete('/contacts/{contactId}', { path: { contactId } });
}

export function listContactHistory(
  contactId: string,
  cursor: string | undefined,
): Promise<Schemas['HistoryPage']> {
  return api.get('/contacts/{contactId}/history', { path: { contactId }, query: { cursor } });
}

export function importContacts(entries: ImportEntry[]): Promise<ImportOutcome[]> {
  return api.post('/contacts/import', { body: { entries } });
}
