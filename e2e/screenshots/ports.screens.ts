import { createBusiness } from '../support/business';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { APPROVED_CARD, DECLINED_CARD, subscribeWithCard } from '../support/number-screens';
import { buyNumber, findAvailableNumber } from '../support/numbers';
import { fillPortRequest, openPortCard, pressCardButton, submitPort } from '../support/ports';
import { captureLoadStates, captureSavingState } from '../support/request-states';
import { captureScreen, captureWithText } from '../support/screenshots';
import { CUSTOMER_NUMBER, setFault } from '../support/simulator';
import { sendCustomerText } from '../support/texts';

const LONG_NAME = 'Northern Coastline Wireless and Telegraph Cooperative, Inc.';

test('a port that is rejected and resubmitted', async ({ openPhone, openSimulator }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/ports/new' });
  await captureWithText(phone, 'Have a recent bill', 'port-request');
  await pressButton(phone, 'Submit request');
  await captureWithText(phone, 'Enter a valid phone number', 'port-request-errors');

  const e164 = await findAvailableNumber(token, '510');
  await fillPortRequest(phone, e164);
  await setFault('submit_port', 'refuse', e164);
  await pressButton(phone, 'Submit request');
  await captureWithText(phone, 'turned this request down', 'port-request-refused');
  await setFault('submit_port', null, e164);
  await pressButton(phone, 'Submit request');
  await captureWithText(phone, 'Keep your current service', 'port-submitted');

  const simulator = await openSimulator();
  const card = await openPortCard(simulator, e164);
  await pressCardButton(card, 'Start review');
  await captureWithText(simulator, 'Approve', 'simulator-ports');
  await pressCardButton(card, 'Reject…');
  await captureWithText(simulator, 'Reject port', 'simulator-ports-reject');
  await pressCardButton(card, 'Reject port');
  await captureWithText(phone, 'Your request was rejected', 'port-rejected');
  await pressButton(phone, 'Remove request');
  await captureWithText(phone, 'Remove this request?', 'port-remove');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Back');
  await captureWithText(phone, 'Rejected', 'numbers-port-rejected');
  await pressButton(phone, /Rejected/);
  await pressButton(phone, 'Edit and resubmit');
  await captureWithText(phone, 'What to fix', 'port-editor');
  await pressButton(phone, 'Resubmit request');
  await pressCardButton(card, 'Start review');
  await subscribeWithCard(phone, APPROVED_CARD);
  await captureWithText(phone, 'Paid and on its way', 'port-paid');
});

test('a port that completes unpaid', async ({ openPhone, openSimulator }) => {
  const { token } = await createBusiness();
  const e164 = await findAvailableNumber(token, '619');
  await submitPort(token, e164, LONG_NAME);
  await buyNumber(token);
  const phone = await openPhone({ token, path: '/numbers' });
  await captureWithText(phone, 'Subscribe before it arrives', 'numbers-port');

  const card = await openPortCard(await openSimulator(), e164);
  await pressButton(phone, /Porting/);
  await pressCardButton(card, 'Start review');
  await pressCardButton(card, 'Approve');
  await expect(phone.getByLabel(/^Approved: done/)).toBeVisible();
  await captureScreen(phone, 'port-approved');
  await pressCardButton(card, 'Complete');
  await captureWithText(phone, 'isn’t taking calls', 'port-completed-unpaid');
  await subscribeWithCard(phone, DECLINED_CARD);
  await captureWithText(phone, 'Your payment was declined', 'port-declined');
  await subscribeWithCard(phone, APPROVED_CARD);
  await captureWithText(phone, 'Ready for calls and texts', 'port-completed');
});

test('port states', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const port = await submitPort(token, await findAvailableNumber(token, '503'));
  const phone = await openPhone({ token, path: `/ports/${port.id}` });
  await captureLoadStates(phone, `/ports/${port.id}`, 'port-status');

  await phone.goto('/ports/new');
  await fillPortRequest(phone, await findAvailableNumber(token, '602'));
  const submitButton = phone.getByRole('button', { name: 'Submit request' });
  await captureSavingState(submitButton, '/ports', 'port-request-saving');
});

test('a business whose only number is porting', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const e164 = await findAvailableNumber(token, '702');
  await submitPort(token, e164);
  const phone = await openPhone({ token, path: '/calls' });
  await captureWithText(phone, 'Your number is on its way', 'calls-porting');

  await sendCustomerText({ from: CUSTOMER_NUMBER, to: e164, body: 'Are you open today?' });
  await phone.goto('/messages');
  await phone.getByText('Are you open today?').click();
  await captureWithText(phone, 'isn’t active yet', 'conversation-porting');
});
