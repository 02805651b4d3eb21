import { callApi, signInDemoMember } from '../support/api';
import { changeSubscription } from '../support/billing';
import { createBusiness } from '../support/business';
import { pressButton } from '../support/buttons';
import { createConversation } from '../support/conversation';
import { test } from '../support/fixtures';
import {
  DECLINED_CARD,
  openCheckout,
  payWithCard,
  PENDING_CARD,
  subscribeWithCard,
} from '../support/number-screens';
import { buyNumber, findAvailableNumber, payForSlot } from '../support/numbers';
import { restartOffline } from '../support/offline';
import { captureLoadStates } from '../support/request-states';
import { captureWithText } from '../support/screenshots';
import { sendCustomerText } from '../support/texts';

const LONG_LABEL = 'Emergency repairs and after-hours line for the northern bays';

test('billing: the demo business', async ({ openPhone }) => {
  const { token } = await signInDemoMember('owner');
  const phone = await openPhone({ token, path: '/billing' });
  await captureWithText(phone, 'Monthly total', 'billing');
});

test('billing: empty, loading, error and pending', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/billing' });
  await captureWithText(phone, 'Nothing to pay yet', 'billing-empty');

  await captureLoadStates(phone, '/billing/subscriptions', 'billing');

  await phone.goto('/numbers/search');
  await openCheckout(phone, await findAvailableNumber(token, '206'));
  await subscribeWithCard(phone, PENDING_CARD);
  await captureWithText(phone, 'Your payment is pending', 'checkout-pending');
  await phone.goto('/billing');
  await captureWithText(phone, 'No number yet', 'billing-pending');
});

test('billing: offline, and an unpaid slot without a number', async ({ openPhone }) => {
  const { token } = await createBusiness();
  await payForSlot(token);
  await changeSubscription(token, 1, 'fail_renewal', 'skip_grace_period');
  const phone = await openPhone({ token, path: '/billing' });
  await captureWithText(phone, 'Open the store', 'billing-unpaid-slot');

  await restartOffline(phone, '/billing');
  await captureWithText(phone, 'Check your connection', 'billing-offline');
});

test('billing: cancelled, unused and invoices', async ({ openPhone, openSimulator }) => {
  const { token } = await createBusiness();
  const number = await buyNumber(token);
  await callApi('PUT', `/numbers/${number.id}`, { token, body: { ...number, label: LONG_LABEL } });
  await payForSlot(token);
  await changeSubscription(token, 1, 'fail_renewal', 'pay', 'cancel');
  const phone = await openPhone({ token, path: '/billing' });
  await captureWithText(phone, 'Keep this number', 'billing-cancelled');

  await changeSubscription(token, 1, 'refund');
  await pressButton(phone, 'Subscribe again');
  await payWithCard(phone, DECLINED_CARD);
  await captureWithText(phone, 'Your payment was declined', 'billing-declined');

  await phone.getByText('Paid', { exact: true }).last().scrollIntoViewIfNeeded();
  await phone.mouse.wheel(0, 2000);
  await captureWithText(phone, 'Invoices', 'billing-invoices');
  await phone.getByText('Failed', { exact: true }).last().click();
  await captureWithText(phone, 'Store reference', 'billing-invoice');

  const simulator = await openSimulator();
  await simulator.getByRole('tab', { name: 'Store' }).click();
  await captureWithText(simulator, 'Pay again', 'simulator-store');
});

test('billing: grace period and suspension', async ({ openPhone }) => {
  const { owner, employee, path, inbound } = await createConversation();
  await changeSubscription(owner.token, 1, 'fail_renewal');
  const phone = await openPhone({ token: owner.token, path: '/calls' });
  await captureWithText(phone, 'A renewal failed', 'billing-grace-bar');
  await pressButton(phone, 'Fix');
  await captureWithText(phone, 'Update payment method', 'billing-grace');

  await changeSubscription(owner.token, 1, 'skip_grace_period');
  await captureWithText(phone, 'Subscribe again', 'billing-suspended');
  await phone.goto('/numbers');
  await captureWithText(phone, 'Calls are rejected', 'suspended-numbers');
  await phone.goto('/conversations/new');
  await captureWithText(phone, 'Texting is paused', 'suspended-new-message');

  await sendCustomerText({ ...inbound, body: 'Are you open tomorrow?' });
  const employeePhone = await openPhone({ token: employee.token, path });
  await captureWithText(employeePhone, 'Are you open', 'suspended-conversation');
  await employeePhone.goto('/dialpad');
  await captureWithText(employeePhone, 'Calling is paused', 'suspended-dialpad');
});
