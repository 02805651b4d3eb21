import { callApi, signInDemoMember } from '../support/api';
import { createBusiness } from '../support/business';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { buyNumber } from '../support/numbers';
import { captureScreen } from '../support/screenshots';
import { createTextingTeam, fillConversation, sendCustomerText } from '../support/texts';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz';
const INBOX_URL = /\/conversations\?/;

test('inbox and search', async ({ openPhone }) => {
  const phone = await openPhone({ ...(await signInDemoMember('owner')), path: '/messages' });
  const unreadRow = phone.getByRole('button', { name: /\d unread/ }).first();
  await expect(unreadRow).toBeVisible();
  await captureScreen(phone, 'inbox');

  await unreadRow.click({ delay: 800 });
  await captureScreen(phone, 'inbox-actions');
  await pressButton(phone, 'Close');

  for (const [query, name] of [
    ['the', 'inbox-search-texts'],
    ['555 01', 'inbox-search-numbers'],
  ] as const) {
    await phone.getByRole('searchbox').fill(query);
    await expect(phone.getByTestId('search-match').first()).toHaveText(
      new RegExp(query.slice(0, 3), 'i'),
    );
    await captureScreen(phone, name);
  }
  await phone.getByRole('searchbox').fill('xylophone');
  await expect(phone.getByText('No results')).toBeVisible();
  await captureScreen(phone, 'inbox-search-empty');
  await pressButton(phone, 'Clear search');

  await phone.context().setOffline(true);
  await captureScreen(phone, 'inbox-offline');
});

test('inbox without rows', async ({ openPhone }) => {
  const owner = await createBusiness();
  const phone = await openPhone({ ...owner, path: '/messages' });
  await expect(phone.getByText('Add your first business number')).toBeVisible();
  await captureScreen(phone, 'inbox-no-numbers');

  await buyNumber(owner.token);
  await expect(phone.getByText('No open conversations')).toBeVisible();
  await captureScreen(phone, 'inbox-empty');

  await phone.route(INBOX_URL, (route) => route.fulfill({ status: 500, json: {} }));
  await phone.getByRole('radio', { name: 'Unread' }).click();
  await expect(phone.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(phone, 'inbox-error');

  await phone.unroute(INBOX_URL);
  await pressButton(phone, 'Retry');
  await expect(phone.getByText('You’re all caught up')).toBeVisible();
  await captureScreen(phone, 'inbox-nothing-unread');

  await pressButton(phone, 'New message');
  await expect(phone.getByText(/^Type or paste/)).toBeVisible();
  await captureScreen(phone, 'new-message-no-contacts');
});

test('inbox while loading', async ({ openPhone }) => {
  const phone = await openPhone(await signInDemoMember('employee'));
  await phone.route(INBOX_URL, () => {});
  await phone.getByRole('tab', { name: 'Messages' }).click();
  await captureScreen(phone, 'inbox-loading');
});

test('inbox with a long name and a draft', async ({ openPhone }) => {
  const { owner, number } = await createTextingTeam();
  const body = { name: LONG_NAME, phones: ['+12025550143'] };
  await callApi('POST', '/contacts', { token: owner.token, body });
  await fillConversation({ from: '+12025550143', to: number.e164, count: 120 });
  await sendCustomerText({ from: '+12025550177', to: number.e164, body: 'Any news?' });
  const phone = await openPhone({ ...owner, path: '/messages' });
  await pressButton(phone, /Any news/);
  await phone.getByRole('textbox').fill('The part came in, so we can come by tomorrow');
  await pressButton(phone, 'Back');
  await expect(phone.getByText('Draft')).toBeVisible();
  await captureScreen(phone, 'inbox-long-name');
});

test('new message', async ({ openPhone }) => {
  const owner = await signInDemoMember('owner');
  const phone = await openPhone({ ...owner, path: '/conversations/new' });
  await expect(phone.getByRole('button', { name: /, \(\d{3}\) 555/ }).first()).toBeVisible();
  await captureScreen(phone, 'new-message');

  await pressButton(phone, /^From/);
  await captureScreen(phone, 'new-message-from');
  await phone.getByRole('radio', { checked: true }).click();
  await expect(phone.getByRole('dialog')).toBeHidden();

  await phone.getByLabel('To', { exact: true }).fill('555 01');
  await pressButton(phone, 'Write message');
  await expect(phone.getByText('Enter a valid phone number')).toBeVisible();
  await captureScreen(phone, 'new-message-error');

  await phone.getByLabel('To', { exact: true }).fill('911');
  await captureScreen(phone, 'new-message-emergency');
});
