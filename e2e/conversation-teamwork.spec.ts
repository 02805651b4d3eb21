import type { Schemas } from '../src/api/types';
import { callApi } from './support/api';
import { getButton } from './support/calls';
import {
  createConversation,
  getComposer,
  getNoteInput,
  getTimelineText,
  selectComposerMode,
  sendText,
} from './support/conversation';
import { expect, test } from './support/fixtures';
import { listReceivedTexts, sendCustomerText } from './support/texts';

test('a note notifies the mentioned teammate and never reaches the customer', async ({
  openPhone,
}) => {
  const { owner, employee, path, outbound } = await createConversation();
  const pushToken = `ExponentPushToken[${crypto.randomUUID()}]`;
  await callApi('PUT', '/session/push-token', { ...employee, body: { pushToken } });
  const maya = await openPhone({ token: owner.token, path });

  await selectComposerMode(maya, 'Team note');
  await getNoteInput(maya).pressSequentially('@th');
  await getButton(maya, 'Mention Theo Brandt').click();
  await maya.keyboard.type('can you take it?');
  await getButton(maya, 'Add note').click();

  await expect
    .poll(async () => (await callApi<{ pushes: unknown[] }>('GET', '/dev/overview')).pushes)
    .toContainEqual(
      expect.objectContaining({
        recipientName: 'Theo Brandt',
        body: 'Maya Chen mentioned you: @Theo can you take it?',
      }),
    );
  expect(await callApi<Schemas['Conversation']>('GET', path, employee)).toMatchObject({
    unreadCount: 1,
  });
  const theo = await openPhone({ token: employee.token, path });
  await expect(getTimelineText(theo, 'Maya · only your team sees this')).toBeVisible();
  // Texts leave in order, so a note sent as a text would arrive before this one.
  await sendText(theo, 'On my way.');
  await expect.poll(() => listReceivedTexts(outbound)).toMatchObject([{ body: 'On my way.' }]);
});

test('a note written offline survives a reload and is saved on Retry', async ({ openPhone }) => {
  const { owner, path, outbound } = await createConversation();
  const phone = await openPhone({ token: owner.token, path });
  await selectComposerMode(phone, 'Team note');
  await phone.context().setOffline(true);
  await getNoteInput(phone).fill('Owes us $200');
  await getButton(phone, 'Add note').click();
  await expect(getTimelineText(phone, 'Not saved: no connection')).toBeVisible();

  await phone.context().setOffline(false);
  await phone.reload();
  await getButton(phone, 'Retry').click();

  await expect
    .poll(() => callApi('GET', `${path}/timeline`, owner))
    .toMatchObject({ results: [{ note: { body: 'Owes us $200' }, message: null }] });
  expect(await listReceivedTexts(outbound)).toEqual([]);
});

test('a tap dismisses the Undo toast without undoing', async ({ openPhone }) => {
  const { owner, path, inbound } = await createConversation();
  await sendCustomerText({ ...inbound, body: 'Thanks!' });
  const phone = await openPhone({ token: owner.token, path });
  await getButton(phone, 'Mark done').click();

  await phone.getByRole('status').getByText('Marked done').click();

  expect(await getButton(phone, 'Undo').count()).toBe(0);
  await expect(getButton(phone, 'Reopen')).toBeVisible();
});

test('the replying indicator appears, expires, and gives way to the text', async ({
  openPhone,
}) => {
  const { owner, employee, path } = await createConversation();
  const maya = await openPhone({ token: owner.token, path });
  const theo = await openPhone({ token: employee.token, path });
  const indicator = maya.getByText('Theo is replying…');

  await expect(async () => {
    await getComposer(theo).press('a');
    await expect(indicator).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(indicator).toBeHidden();

  await getComposer(theo).fill('Thursday at 2 PM.');
  await expect(indicator).toBeVisible();
  await getButton(theo, 'Send').click();
  await expect(getTimelineText(maya, 'Thursday at 2 PM.')).toBeVisible();
  expect(await indicator.count()).toBe(0);
});

test('assigning, marking done and reopening from the header add their lines', async ({
  openPhone,
}) => {
  const { owner, employee, number, path, inbound } = await createConversation();
  await sendCustomerText({ ...inbound, body: 'Can someone come this week?' });
  const maya = await openPhone({ token: owner.token, path });
  const theo = await openPhone({ token: employee.token, path });

  await expect(getButton(maya, 'Mark done')).toBeVisible();
  await getButton(maya, 'More options').click();
  await getButton(maya, 'Assign').click();
  await maya.getByRole('radio', { name: /Theo Brandt/ }).click();
  await expect(maya.getByText(`${number.label} · Theo`)).toBeVisible();
  await expect(getTimelineText(theo, /^Maya assigned this to you/)).toBeVisible();

  await getButton(theo, 'Mark done').click();
  await expect(getTimelineText(maya, /^Theo marked this done/)).toBeVisible();

  await getButton(maya, 'Reopen').click();
  await expect(getTimelineText(theo, /^Maya reopened this/)).toBeVisible();
  await expect(getButton(theo, 'Mark done')).toBeVisible();
});
