import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { callApi } from './api';
import { createBusiness, type MemberAccount } from './business';
import { getButton } from './calls';
import { createContact, getField } from './contacts';
import { CUSTOMER_NUMBER } from './simulator';

interface OwnerWithContact extends MemberAccount {
  contactId: string;
  /** The contact's path, in both the app and the API. */
  path: string;
}

export async function createOwnerWithContact(name = 'Dana Whitfield'): Promise<OwnerWithContact> {
  const owner = await createBusiness();
  const { id } = await createContact(owner.token, { name, phones: [CUSTOMER_NUMBER] });
  return { ...owner, contactId: id, path: `/contacts/${id}` };
}

export async function createMemo(owner: OwnerWithContact, text: string): Promise<void> {
  const body = { id: randomUUID(), operationId: randomUUID(), contactId: owner.contactId, text };
  await callApi('POST', '/memos', { token: owner.token, body });
}

export async function listMemoTexts(owner: { token: string; path: string }): Promise<string[]> {
  const page = await callApi<Schemas['MemoPage']>('GET', `${owner.path}/memos`, owner);
  return page.results.map((memo) => memo.text);
}

/** Opens the editor with the first button named `buttonName`, and saves `text`. */
export async function saveMemo(phone: Page, buttonName: string, text: string): Promise<void> {
  await getButton(phone, buttonName).first().click();
  await getField(phone, 'Memo').fill(text);
  await getButton(phone, 'Save memo').click();
  await expect(getField(phone, 'Memo')).toBeHidden();
}
