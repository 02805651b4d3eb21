import { randomUUID } from 'node:crypto';

import type { Schemas } from '../src/api/types';
import { callApi } from './support/api';
import { expect, test } from './support/fixtures';
import { openThread, submitText } from './support/simulator-page';
import {
  createCustomerNumber,
  createTextingTeam,
  fillConversation,
  listReceivedTexts,
  readSamplePhoto,
  sendCustomerText,
  setDeliveryOutcome,
  type TextingTeam,
} from './support/texts';

let team: TextingTeam;
let customer: string;

test.beforeEach(async () => {
  team = await createTextingTeam();
  customer = createCustomerNumber();
});

async function getNewestConversation(): Promise<Schemas['Conversation'] | undefined> {
  const page = await callApi<{ results: Schemas['Conversation'][] }>('GET', '/conversations', {
    token: team.employee.token,
  });
  return page.results[0];
}

async function uploadSamplePhoto(): Promise<string> {
  const { buffer, name } = await readSamplePhoto();
  const body = new FormData();
  body.append('photo', new Blob([new Uint8Array(buffer)]), name);
  const { token } = team.owner;
  return (await callApi<{ id: string }>('POST', '/attachments', { token, body })).id;
}

async function sendBusinessText(body: string, attachmentIds: string[] = []): Promise<void> {
  const { token } = team.owner;
  const { id } = await callApi<{ id: string }>('POST', '/conversations', {
    token,
    body: { numberId: team.number.id, to: customer },
  });
  await callApi('POST', `/conversations/${id}/messages`, {
    token,
    body: { id: randomUUID(), body, attachmentIds },
  });
}

test('a text with a photo and a file reaches the business', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await openThread(simulator, { from: customer, to: team.number.e164 });
  const quote = { name: 'Quote.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') };

  await simulator.locator('input[type=file]').setInputFiles([await readSamplePhoto(), quote]);
  await submitText(simulator, 'It’s <b>leaking</b>');

  const thread = simulator.getByRole('log');
  await expect(thread.getByText('It’s <b>leaking</b>')).toBeVisible();
  await expect(thread.getByRole('img', { name: 'water-heater.jpg' })).toBeVisible();
  await expect(thread.getByRole('link', { name: 'Quote.pdf' })).toBeVisible();
  await expect.poll(getNewestConversation).toMatchObject({
    remote: customer,
    preview: { text: 'It’s <b>leaking</b>', attachmentCount: 2 },
  });
});

test('a business’s text and photo appear in the open thread', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await openThread(simulator, { from: customer, to: team.number.e164 });

  await sendBusinessText('This is the valve', [await uploadSamplePhoto()]);

  const thread = simulator.getByRole('log');
  await expect(thread.getByText('This is the valve')).toBeVisible();
  await expect(thread.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 1200);
});

test('STOP opts out and START opts back in', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await openThread(simulator, { from: customer, to: team.number.e164 });

  await simulator.getByRole('button', { name: 'STOP' }).click();
  await expect(simulator.getByRole('log')).toContainText('Reply START to resubscribe');
  await simulator.getByRole('button', { name: 'START' }).click();

  await expect.poll(getNewestConversation).toMatchObject({ isOptedOut: false });
});

test('a name can be the sender', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await openThread(simulator, { from: customer, to: team.number.e164 });

  await simulator.getByRole('button', { name: 'Name' }).click();
  await simulator.getByLabel('Text message').fill('Your parcel is here');
  await simulator.keyboard.press('Enter');

  await expect.poll(getNewestConversation).toMatchObject({ remote: 'PARCELCO', canReply: false });
});

test('a text to a sender set as a landline fails and never arrives', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await openThread(simulator, { from: customer, to: team.number.e164 });
  const outcomeResponse = simulator.waitForResponse('**/dev/texts/outcome');
  await simulator.getByLabel('When a business texts you').selectOption('landline');
  await outcomeResponse;

  await sendBusinessText('See you Friday');

  await expect.poll(getNewestConversation).toMatchObject({ preview: { isFailed: true } });
  expect(await listReceivedTexts({ from: team.number.e164, to: customer })).toEqual([]);
});

test('choosing a sender shows its earlier texts and its outcome', async ({ openSimulator }) => {
  const route = { from: customer, to: team.number.e164 };
  await fillConversation({ ...route, count: 60 });
  await sendCustomerText({ ...route, body: 'Newest', files: [await readSamplePhoto()] });
  await setDeliveryOutcome(customer, 'unreachable');
  const simulator = await openSimulator();

  await openThread(simulator, route);

  await expect(simulator.getByRole('log').getByRole('listitem')).toHaveCount(61);
  await expect(simulator.getByRole('log').getByText('Newest')).toBeInViewport();
  await expect(simulator.getByLabel('When a business texts you')).toHaveValue('unreachable');
});

test('a text that cannot be sent stays in the composer', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await openThread(simulator, { from: '', to: team.number.e164 });

  await submitText(simulator, 'Hello');

  await expect(simulator.getByRole('alert')).toHaveText('Enter a number, a short code or a name');
  await expect(simulator.getByLabel('Text message')).toHaveValue('Hello');
});
