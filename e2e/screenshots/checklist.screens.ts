import { callApi } from '../support/api';
import { changeSubscription } from '../support/billing';
import { createBusiness, inviteEmployee } from '../support/business';
import { pressButton } from '../support/buttons';
import { sendText } from '../support/conversation';
import { test } from '../support/fixtures';
import { buyNumber } from '../support/numbers';
import { openPortCard, pressCardButton, submitPort } from '../support/ports';
import { createMenu } from '../support/receptionist';
import { captureLoadStates } from '../support/request-states';
import { captureScreen, captureWithText } from '../support/screenshots';
import { hangUp, placeCall } from '../support/simulator';
import { createCustomerNumber } from '../support/texts';

const CARD_NAME = /Finish setting up/;

test('checklist', async ({ openPhone }) => {
  const owner = await createBusiness();
  const phone = await openPhone({ token: owner.token });
  await phone.getByText(CARD_NAME).waitFor();
  await captureScreen(phone, 'checklist-card');

  await pressButton(phone, CARD_NAME);
  await captureScreen(phone, 'checklist');

  await pressButton(phone, 'Hide this checklist');
  await phone.getByText('Undo').click();

  const number = await buyNumber(owner.token);
  await phone.getByText('No calls yet').waitFor();
  await captureScreen(phone, 'checklist-card-no-calls');

  await inviteEmployee(owner);
  await callApi('PUT', '/session/status', { token: owner.token, body: { status: 'offline' } });
  await hangUp((await placeCall(number.e164)).id);
  await phone.getByText('Today').waitFor();
  await captureScreen(phone, 'checklist-card-call-log');

  await pressButton(phone, CARD_NAME);
  await captureScreen(phone, 'checklist-half-done');

  await createMenu(owner.token, { numberIds: [number.id] });
  await pressButton(phone, /Send your first text/);
  await phone.getByLabel('To', { exact: true }).fill(createCustomerNumber());
  await pressButton(phone, 'Write message');
  await sendText(phone, 'Hello');
  await pressButton(phone, 'Back');
  await phone.getByText('You’re open for business').waitFor();
  await captureScreen(phone, 'checklist-completed');
});

test('checklist with a port', async ({ openPhone, openSimulator }) => {
  const { token } = await createBusiness();
  const { e164 } = await submitPort(token, createCustomerNumber());
  const phone = await openPhone({ token, path: '/checklist' });
  await captureWithText(phone, 'is moving to Deskbell', 'checklist-porting');

  const simulator = await openSimulator();
  const card = await openPortCard(simulator, e164);
  for (const name of ['Start review', 'Reject…', 'Reject port']) await pressCardButton(card, name);
  await captureWithText(phone, 'See why and resubmit', 'checklist-port-rejected');

  await pressButton(phone, /Move your number/);
  await pressButton(phone, 'Edit and resubmit');
  await pressButton(phone, 'Resubmit request');
  for (const name of ['Start review', 'Approve', 'Complete']) await pressCardButton(card, name);
  await phone.goto('/checklist');
  await captureWithText(phone, 'Pay to turn it on', 'checklist-port-unpaid');
});

test('checklist states', async ({ openPhone }) => {
  const { token } = await createBusiness();
  await buyNumber(token);
  await changeSubscription(token, 1, 'refund');
  const phone = await openPhone({ token, path: '/checklist' });
  await captureWithText(phone, 'Your number is suspended', 'checklist-suspended');
  await captureLoadStates(phone, '/checklist', 'checklist');
});
