import type { Page } from '@playwright/test';

import { callApi, signInDemoMember } from '../support/api';
import { changeSubscription } from '../support/billing';
import { createBusiness } from '../support/business';
import { pressButton } from '../support/buttons';
import { createConversation } from '../support/conversation';
import { expect, test } from '../support/fixtures';
import {
  DECLINED_CARD,
  openCheckout,
  payWithCard,
  PENDING_CARD,
  subscribeWithCard,
} from '../support/number-screens';
import { buyNumber, findAvailableNumber, payForSlot } from '../support/numbers';
import { captureScreen } from '../support/screenshots';
import { sendCustomerText } from '../support/texts';

const LONG_LABEL = 'Emergency repairs and after-hours line for the northern bays';

async function captureWithText(phone: Page, text: string, name: string): Promise<void> {
  await expect(phone.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(phone, name);
}

test('billing: the demo business', async ({ openPhone }) => {
  const { token } = await signInDemoMember('owner');
  const phone = await openPhone({ token, path: '/billing' });
  await captureWithText(phone, 'Monthly total', 'billing');
});

test('billing: empty, loading, error and pending', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/billing' });
  await captureWithText(phone, 'Nothing to pay yet', 'billing-empty');

  await phone.route('**/billing/subscriptions', () => {});
  await phone.reload();
  await captureWithText(phone, 'Billing', 'billing-loading');
  await phone.route('**/billing/subscriptions', (route) => route.fulfill({ status: 500 }));
  await phone.reload();
  await captureWithText(phone, 'Retry', 'billing-error');
  await phone.unrouteAll();

  await phone.goto('/numbers/search');
  await openCheckout(phone, await findAvailableNumber(token, '206'));
  await subscribeWithCard(phone, PENDING_CARD);
  await captureWithText(phone, 'Your payment is pending', 'checkout-pending');
  await phone.goto('/billing');
  await captureWithText(phone, 'No number yet', 'billing-pending');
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
