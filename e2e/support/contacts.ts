import type { Locator, Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { callApi } from './api';

export function createContact(
  token: string,
  body: { name: string; company?: string; phones: string[] },
): Promise<Schemas['Contact']> {
  return callApi('POST', '/contacts', { token, body });
}

export function getField(phone: Page, name: string): Locator {
  return phone.getByRole('textbox', { name, exact: true });
}

export function getContactSearch(phone: Page): Locator {
  return phone.getByRole('searchbox', { name: 'Search contacts' });
}
