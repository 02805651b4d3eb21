import { callApi } from '../support/api';
import { createBusiness } from '../support/business';
import { pressButton } from '../support/buttons';
import { createConversation } from '../support/conversation';
import { test } from '../support/fixtures';
import { buyNumber } from '../support/numbers';
import { createMenu } from '../support/receptionist';
import { captureLoadStates } from '../support/request-states';
import { captureWithText } from '../support/screenshots';
import { placeCall, pressKeys, waitForCall } from '../support/simulator';

const LONG_NAME = 'After-hours emergency repairs and weekend call-outs downtown';
const BOOKING_TEXT = 'Thanks for calling Harbor Plumbing! Book a visit at harbor.example/book';

test('auto-replies: loading, error and empty', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/auto-replies' });
  await captureWithText(phone, 'Add your first business number', 'auto-replies-empty');
  await captureLoadStates(phone, '/auto-replies', 'auto-replies');
});

test('auto-replies: list and editor', async ({ openPhone }) => {
  const { token } = await createBusiness();
  await buyNumber(token);
  const { id, route, assignedMemberIds } = await buyNumber(token);
  const body = { label: LONG_NAME, route, assignedMemberIds };
  await callApi('PUT', `/numbers/${id}`, { token, body });
  const phone = await openPhone({ token, path: '/auto-replies' });
  await pressButton(phone, /^Main line/);
  await captureWithText(phone, 'Save auto-replies', 'auto-replies-editor-off');
  await phone.getByRole('switch', { name: /Missed call/ }).click();
  await captureWithText(phone, 'Fits in 1 text', 'auto-replies-editor');
  await pressButton(phone, 'Save auto-replies');
  await captureWithText(phone, 'Missed call · On', 'auto-replies-list');

  await pressButton(phone, /^After-hours/);
  await phone.getByRole('switch', { name: /Away/ }).click();
  await phone.getByRole('textbox', { name: 'Away reply' }).fill('');
  await pressButton(phone, 'Save auto-replies');
  await captureWithText(phone, 'Write a text.', 'auto-replies-editor-error');
  await pressButton(phone, 'Use the suggested text');
  await phone.context().setOffline(true);
  await pressButton(phone, 'Save auto-replies');
  await captureWithText(phone, 'No connection', 'auto-replies-editor-offline');
});

test('texting key: editor and call', async ({ openPhone }) => {
  const { owner, number, customer, path } = await createConversation();
  const menu = await createMenu(owner.token, {
    numberIds: [number.id],
    options: [{ key: '3', target: { type: 'text', id: null, body: BOOKING_TEXT } }],
  });
  const call = await placeCall(number.e164, customer);
  await waitForCall(call.id, { state: 'answered' });
  await pressKeys(call.id, '3');
  const phone = await openPhone({ token: owner.token, path: `/menus/${menu.id}` });
  await captureWithText(phone, 'Text the caller', 'texting-key-row');
  await pressButton(phone, /^Key 3/);
  await captureWithText(phone, 'Remove key 3', 'texting-key-sheet');
  await phone.getByRole('radio', { name: /Text the caller/ }).click();
  await captureWithText(phone, 'Use this text', 'texting-key-text');

  await phone.goto('/calls');
  await captureWithText(phone, 'Texted', 'texting-key-log');
  await phone.goto(path);
  await captureWithText(phone, 'Called and asked for a text', 'texting-key-timeline');
  await phone.getByText('Called and asked for a text').click();
  await captureWithText(phone, 'was sent a text', 'texting-key-call');
});
