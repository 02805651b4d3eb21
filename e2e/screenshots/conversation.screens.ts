import { callApi } from '../support/api';
import { getButton } from '../support/calls';
import {
  createConversation,
  findEntryId,
  getComposer,
  getNoteInput,
  getTimelineText,
  selectComposerMode,
  sendText,
} from '../support/conversation';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureWithText } from '../support/screenshots';
import { hangUp, leaveVoicemail, placeCall } from '../support/simulator';
import { fillConversation, sendCustomerText, setDeliveryOutcome } from '../support/texts';
import type { Schemas } from '../../src/api/types';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh of Lakeside Property';

test('timeline and sheets', async ({ openPhone }) => {
  const { owner, employee, path, customer, inbound } = await createConversation();
  const { token } = owner;
  await callApi('POST', '/contacts', {
    token,
    body: { name: 'Dana Whitfield', phones: [customer] },
  });
  await hangUp((await placeCall(inbound.to, customer)).id);
  await sendCustomerText({
    ...inbound,
    body: 'Our water heater is leaking again. Can someone come?',
  });
  const body = 'We can be there Thursday at 2 PM. Details: https://harbor.example/i/2041';
  await callApi('POST', `${path}/messages`, {
    ...employee,
    body: { id: crypto.randomUUID(), body },
  });
  await sendCustomerText({ ...inbound, body: 'Perfect 🙏' });
  await sendCustomerText({ ...inbound, body: 'Call my tenant at (202) 555-0143 first' });
  const phone = await openPhone({ token, path });
  await expect(getTimelineText(phone, /· Delivered$/)).toBeVisible();
  await captureScreen(phone, 'conversation');

  await getTimelineText(phone, 'Perfect 🙏').click({ delay: 700 });
  await captureScreen(phone, 'conversation-message-details');
  await getButton(phone, 'Close').click();
  await phone.getByRole('link', { name: '(202) 555-0143' }).click();
  await captureScreen(phone, 'conversation-phone-link');
  await getButton(phone, 'Close').click();
  await getButton(phone, 'More options').click();
  await captureScreen(phone, 'conversation-menu');

  await getButton(phone, 'Opt out of texts').click();
  await captureWithText(phone, 'Stop texting this customer?', 'conversation-opt-out');
});

test('empty, failed, offline and long texts', async ({ openPhone }) => {
  const { owner, path, customer, inbound } = await createConversation();
  const { token } = owner;
  await callApi('POST', '/contacts', { token, body: { name: LONG_NAME, phones: [customer] } });
  const phone = await openPhone({ token, path });
  await expect(phone.getByText('No messages yet')).toBeVisible();
  await captureScreen(phone, 'conversation-empty');

  await callApi('PUT', '/session/status', { token, body: { status: 'offline' } });
  await leaveVoicemail((await placeCall(inbound.to, customer)).id);
  await expect(getButton(phone, 'Play voicemail')).toBeVisible();
  await setDeliveryOutcome(customer, 'landline');
  await sendText(phone, 'Here is the invoice.');
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await phone.context().setOffline(true);
  await sendText(phone, 'Did that link work for you?');
  await getComposer(phone).fill(
    'Thanks, Priya! We’ll bring the new faucet and take the old one away for you',
  );
  await captureScreen(phone, 'conversation-failed');
  await getComposer(phone).fill('Far too long. '.repeat(120));
  await captureScreen(phone, 'conversation-too-long');
});

test('consent and senders that take no reply', async ({ openPhone }) => {
  const { owner, path, inbound } = await createConversation();
  await sendCustomerText({ ...inbound });
  await sendCustomerText({ ...inbound, body: 'Please stop texting me, I moved away.' });
  const phone = await openPhone({ token: owner.token, path });
  await expect(getButton(phone, 'Opt them out')).toBeVisible();
  await captureScreen(phone, 'conversation-possible-opt-out');
  await sendCustomerText({ ...inbound, body: 'STOP' });
  await expect(getTimelineText(phone, /^Auto-reply/)).toBeVisible();
  await captureScreen(phone, 'conversation-opted-out');

  await sendCustomerText({ from: 'PIPESUPPLY', to: inbound.to, body: 'Order 4471 has shipped.' });
  const listInbox = async () =>
    (await callApi<Schemas['ConversationPage']>('GET', '/conversations', owner)).results;
  await expect.poll(listInbox).toHaveLength(2);
  const sender = (await listInbox()).find(({ canReply }) => !canReply);
  await phone.goto(new URL(`/conversations/${sender?.id}`, phone.url()).href);
  await expect(getTimelineText(phone, 'Order 4471 has shipped.')).toBeVisible();
  await captureScreen(phone, 'conversation-cannot-reply');
});

test('loading, error and a highlighted entry', async ({ openPhone }) => {
  const conversation = await createConversation();
  await fillConversation({ ...conversation.inbound, count: 80 });
  const path = `${conversation.path}?entryId=${await findEntryId(conversation, 'Text 30')}`;
  const phone = await openPhone({ token: conversation.owner.token, path });
  await expect(phone.getByTestId('highlighted-entry')).toBeVisible();
  await sendCustomerText({ ...conversation.inbound, body: 'One more' });
  await expect(getButton(phone, 'Jump to latest, 1 new')).toBeVisible();
  await captureScreen(phone, 'conversation-highlighted');

  await phone.route('**/timeline*', () => {});
  await phone.reload();
  await expect(getComposer(phone)).toBeVisible();
  await captureScreen(phone, 'conversation-loading');
  await phone.route('**/timeline*', (route) => route.fulfill({ status: 500, json: {} }));
  await phone.reload();
  await expect(phone.getByText('We couldn’t load this')).toBeVisible();
  await captureScreen(phone, 'conversation-error');
});

test('notes, assignment and the replying indicator', async ({ openPhone }) => {
  const { owner, employee, path, customer, inbound } = await createConversation();
  await callApi('POST', '/contacts', {
    ...owner,
    body: { name: 'Dana Whitfield', phones: [customer] },
  });
  await sendCustomerText({ ...inbound, body: 'Our water heater is leaking again.' });
  const phone = await openPhone({ token: owner.token, path });
  await expect(getButton(phone, 'Mark done')).toBeVisible();
  await callApi('PUT', `${path}/assignee`, { ...owner, body: { assigneeId: employee.member.id } });
  await selectComposerMode(phone, 'Team note');
  await captureScreen(phone, 'conversation-note-empty');
  await getNoteInput(phone).fill('@Theo this is the valve you quoted. Can you take it?');
  await getButton(phone, 'Add note').click();
  await getButton(phone, 'Mention a teammate').click();
  await captureScreen(phone, 'conversation-note-mention');

  await selectComposerMode(phone, 'Text');
  await callApi('POST', `${path}/typing`, employee);
  await expect(phone.getByText('Theo is replying…')).toBeVisible();
  await captureScreen(phone, 'conversation-replying');
  await getTimelineText(phone, '@Theo').click({ delay: 700 });
  await captureScreen(phone, 'conversation-note-options');
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Mark done').click();
  await expect(getTimelineText(phone, /^You marked this done/)).toBeVisible();
  await captureScreen(phone, 'conversation-done');
  await expect(getButton(phone, 'Undo')).toBeHidden();

  await phone.context().setOffline(true);
  await selectComposerMode(phone, 'Team note');
  await getNoteInput(phone).fill('Gate code is 4471');
  await getButton(phone, 'Add note').click();
  await captureScreen(phone, 'conversation-note-failed');
});
