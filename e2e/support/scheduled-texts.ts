import type { Locator, Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { callApi } from './api';
import { pressButton } from './buttons';
import { getComposer, type TestConversation } from './conversation';

export function getScheduledText(phone: Page): Locator {
  return phone.getByTestId('scheduled-text');
}

export function selectTimeOption(phone: Page, name: string): Promise<void> {
  return phone.getByRole('radio', { name }).click();
}

export async function openScheduleSheet(phone: Page, body: string): Promise<void> {
  await getComposer(phone).fill(body);
  await pressButton(phone, 'Schedule text');
}

/** Uses the "Tomorrow morning" preset, which exists at any hour and needs no confirmation. */
export async function scheduleText(phone: Page, body: string): Promise<void> {
  await openScheduleSheet(phone, body);
  await selectTimeOption(phone, 'Tomorrow morning');
  await pressButton(phone, 'Schedule');
}

export async function listScheduledTexts({
  owner,
  path,
}: TestConversation): Promise<Schemas['ScheduledText'][]> {
  const url = `${path}/scheduled-texts`;
  return (await callApi<Schemas['ConversationSchedule']>('GET', url, owner)).texts;
}

/** Moves each scheduled text to a few seconds from now, as the owner. */
export async function advanceScheduledTexts(conversation: TestConversation): Promise<void> {
  for (const { id, body, sendsRegardless } of await listScheduledTexts(conversation)) {
    await callApi('PUT', `${conversation.path}/scheduled-texts/${id}`, {
      token: conversation.owner.token,
      body: { body, sendsRegardless, sendAt: new Date(Date.now() + 3_000).toISOString() },
    });
  }
}
