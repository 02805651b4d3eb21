import type { Locator, Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { callApi } from './api';
import { getButton } from './calls';
import { createCustomerNumber, createTextingTeam, type TextingTeam } from './texts';

export interface TestConversation extends TextingTeam {
  id: string;
  path: string;
  customer: string;
  inbound: { from: string; to: string };
  outbound: { from: string; to: string };
}

/** Creates a business and its empty conversation with a new customer. */
export async function createConversation(): Promise<TestConversation> {
  const team = await createTextingTeam();
  const customer = createCustomerNumber();
  const { id } = await callApi<Schemas['Conversation']>('POST', '/conversations', {
    token: team.owner.token,
    body: { numberId: team.number.id, to: customer },
  });
  const inbound = { from: customer, to: team.number.e164 };
  const outbound = { from: team.number.e164, to: customer };
  return { ...team, id, path: `/conversations/${id}`, customer, inbound, outbound };
}

/** Pages back through the timeline until it finds the text `body`. */
export async function findEntryId(
  { owner, path }: TestConversation,
  body: string,
): Promise<string> {
  let query = '';
  for (;;) {
    const page = await callApi<Schemas['TimelinePage']>('GET', `${path}/timeline${query}`, owner);
    const entry = page.results.find(({ message }) => message?.body === body);
    if (entry) return entry.id;
    if (!page.nextCursor) throw new Error(`The timeline has no text with the body "${body}".`);
    query = `?cursor=${page.nextCursor}`;
  }
}

export function getComposer(phone: Page): Locator {
  return phone.getByRole('textbox', { name: 'Text message' });
}

export function getTimeline(phone: Page): Locator {
  return phone.getByTestId('timeline');
}

export function getTimelineText(phone: Page, text: string | RegExp): Locator {
  return getTimeline(phone).getByText(text, { exact: true });
}

export async function sendText(phone: Page, body: string): Promise<void> {
  await getComposer(phone).fill(body);
  await getButton(phone, 'Send').click();
}

export async function scrollTimeline(phone: Page, deltaY: number): Promise<void> {
  await getTimeline(phone).hover();
  await phone.mouse.wheel(0, deltaY);
}

export function getNoteInput(phone: Page): Locator {
  return phone.getByRole('textbox', { name: 'Note for your team' });
}

export function selectComposerMode(phone: Page, name: 'Text' | 'Team note'): Promise<void> {
  return phone.getByRole('radio', { name, exact: true }).click();
}
