import { formatPhoneNumber } from '../src/shared/lib/phone-number';
import { changeSubscription } from './support/billing';
import { createBusiness } from './support/business';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { APPROVED_CARD, payWithCard } from './support/number-screens';
import { buyNumber } from './support/numbers';
import { hangUp, placeCall, waitForCall } from './support/simulator';

test('a failed renewal shows a banner, then suspends the number, and paying restores it', async ({
  openPhone,
  openSimulator,
}) => {
  const { token } = await createBusiness();
  const { e164 } = await buyNumber(token);
  const phone = await openPhone({ token, path: '/calls' });
  const simulator = await openSimulator();
  await simulator.getByRole('tab', { name: 'Store' }).click();
  const card = simulator.getByRole('listitem', { name: formatPhoneNumber(e164) });

  await card.getByRole('button', { name: 'Fail the renewal' }).click();
  await expect(phone.getByText(/^A renewal failed\. Pay by/)).toBeVisible();

  await card.getByRole('button', { name: 'Skip past the grace period' }).click();
  await expect(phone.getByText('Main line is suspended.')).toBeVisible();
  await waitForCall((await placeCall(e164)).id, { state: 'ended' });

  await pressButton(phone, 'Restore');
  const storePromise = phone.context().waitForEvent('page');
  await pressButton(phone, 'Update payment method');
  const store = await storePromise;
  await store
    .getByRole('listitem', { name: formatPhoneNumber(e164) })
    .getByRole('button', { name: 'Pay again' })
    .click();
  await expect(phone.getByText('Active', { exact: true })).toBeVisible();

  const call = await placeCall(e164);
  await waitForCall(call.id, { ringingNames: ['Maya Chen'] });
  await hangUp(call.id);
});

test('subscribing again restores a refunded number', async ({ openPhone }) => {
  const { token } = await createBusiness();
  await buyNumber(token);
  await changeSubscription(token, 1, 'refund');
  const phone = await openPhone({ token, path: '/billing' });

  await pressButton(phone, 'Subscribe again');
  await payWithCard(phone, APPROVED_CARD);

  await expect(phone.getByText('Active', { exact: true })).toBeVisible();
  await expect(phone.getByText('Suspended', { exact: true })).toBeHidden();
});
