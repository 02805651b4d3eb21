import { E2E_API_URL } from '../../scripts/lib/e2e-config';
import { callApi } from '../support/api';
import { createBusiness, inviteEmployee } from '../support/business';
import { pressButton } from '../support/buttons';
import { sendText } from '../support/conversation';
import { test } from '../support/fixtures';
import { buyNumber, payForSlot } from '../support/numbers';
import { createMenu } from '../support/receptionist';
import { captureScreen } from '../support/screenshots';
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

test('checklist states', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/settings' });
  await payForSlot(token);
  const body = {
    e164: createCustomerNumber(),
    carrier: 'Coastline Wireless',
    accountNumber: '48213-07',
    pin: '739184',
    holderName: 'Maya Chen',
  };
  await callApi('POST', '/ports', { token, body });
  await phone.getByRole('tab', { name: 'Calls' }).click();
  await pressButton(phone, CARD_NAME);
  await phone.getByText('is moving to Deskbell').waitFor();
  await captureScreen(phone, 'checklist-porting');

  // The offline cache would otherwise show the steps in place of the error.
  await phone.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('cache'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await phone.route(`${E2E_API_URL}/checklist`, (route) => route.fulfill({ status: 500 }));
  await phone.reload();
  await phone.getByText('We couldn’t load this').waitFor();
  await captureScreen(phone, 'checklist-error');
});
