import type { Locator, Page } from '@playwright/test';

import { NOTIFICATION_TAP_EVENT } from '../dev/browser/controls';
import type { Schemas } from '../src/api/types';
import { callApi, signUp } from './support/api';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { createTextingTeam, fillConversation, sendCustomerText } from './support/texts';

const CUSTOMER = '+12025550143';
const CUSTOMER_NAME = '(202) 555-0143';

function getRow(phone: Page, text: string): Locator {
  return phone.getByRole('button', { name: `${CUSTOMER_NAME}, ${text}` });
}

function getMessagesTab(phone: Page): Locator {
  return phone.getByRole('tab', { name: 'Messages' });
}

async function waitForConversation(token: string): Promise<Schemas['Conversation']> {
  const listConversations = async (): Promise<Schemas['Conversation'][]> =>
    (await callApi<Schemas['ConversationPage']>('GET', '/conversations', { token })).results;
  await expect.poll(listConversations).toHaveLength(1);
  return (await listConversations())[0]!;
}

test('two teammates see texts arrive, each with their own unread count', async ({ openPhone }) => {
  const { owner, employee, number } = await createTextingTeam();
  const ownerPhone = await openPhone({ ...owner, path: '/messages' });
  const employeePhone = await openPhone({ ...employee, path: '/messages' });
  await expect(employeePhone.getByText('No open conversations')).toBeVisible();

  await sendCustomerText({ from: CUSTOMER, to: number.e164, body: 'Are you open?' });
  await getRow(ownerPhone, '1 unread, Are you open?').click();
  await expect(ownerPhone).toHaveURL(/\/conversations\//);
  await expect(ownerPhone.getByText('Are you open?').filter({ visible: true })).toBeVisible();
  await pressButton(ownerPhone, 'Back');
  await expect(getRow(ownerPhone, 'Are you open?')).toBeVisible();
  await sendCustomerText({ from: CUSTOMER, to: number.e164, body: 'It is urgent' });

  await expect(getRow(ownerPhone, '1 unread, It is urgent')).toBeVisible();
  await expect(getRow(employeePhone, '2 unread, It is urgent')).toBeVisible();
});

test("reading on one device clears the member's other, and marking unread restores it", async ({
  openPhone,
}) => {
  const { owner, number } = await createTextingTeam();
  await sendCustomerText({ from: CUSTOMER, to: number.e164, body: 'Are you open?' });
  const phone = await openPhone({ ...owner, path: '/messages' });
  const tablet = await openPhone({ ...(await signUp(owner.email)), path: '/messages' });
  await expect(getMessagesTab(tablet)).toHaveAccessibleName('Messages, 1 new');

  await getRow(phone, '1 unread').click();
  await expect(getMessagesTab(tablet)).toHaveAccessibleName('Messages');

  await pressButton(phone, 'Back');
  await getRow(tablet, 'Are you open?').click({ delay: 800 });
  await pressButton(tablet, 'Mark as unread');
  await expect(getMessagesTab(phone)).toHaveAccessibleName('Messages, 1 new');
});

test('a search hit opens a long conversation at that text', async ({ openPhone }) => {
  const { owner, number } = await createTextingTeam();
  await fillConversation({ from: CUSTOMER, to: number.e164, count: 400 });
  const phone = await openPhone({ ...owner, path: '/messages' });

  await phone.getByRole('searchbox').fill('TÉXT 123');
  await expect(phone.getByTestId('search-match')).toHaveText(['Text', '123']);
  await getRow(phone, 'Text 123').click();

  await expect(phone.getByText('Text 122', { exact: true })).toBeInViewport();
  await expect(phone.getByText('Text 124', { exact: true })).toBeInViewport();
});

test('a new message to a pasted number continues its conversation', async ({ openPhone }) => {
  const { owner, number } = await createTextingTeam();
  await sendCustomerText({ from: CUSTOMER, to: number.e164, body: 'Are you open?' });
  const conversation = await waitForConversation(owner.token);
  const phone = await openPhone({ ...owner, path: '/messages' });

  await pressButton(phone, 'New message');
  await phone.getByLabel('To', { exact: true }).fill('\u202a+1 (202) 555‑0143\u202c');
  await pressButton(phone, 'Write message');

  await expect(phone).toHaveURL(new RegExp(`/conversations/${conversation.id}$`));
  await pressButton(phone, 'Back');
  await expect(phone).toHaveURL(/\/messages$/);
});

test('a tap on a push opens its conversation', async ({ openPhone }) => {
  const { owner, number } = await createTextingTeam();
  await sendCustomerText({ from: CUSTOMER, to: number.e164, body: 'Are you open?' });
  const conversation = await waitForConversation(owner.token);
  const phone = await openPhone(owner);
  await expect(getMessagesTab(phone)).toHaveAccessibleName('Messages, 1 new');

  await phone.evaluate(
    ({ name, detail }) => window.dispatchEvent(new CustomEvent(name, { detail })),
    {
      name: NOTIFICATION_TAP_EVENT,
      detail: { type: 'message.received', conversationId: conversation.id },
    },
  );

  await expect(phone.getByText('Are you open?')).toBeVisible();
});
