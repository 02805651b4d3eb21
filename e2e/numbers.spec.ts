import { formatPhoneNumber } from '../src/shared/lib/phone-number';
import { callApi } from './support/api';
import { addEmployee, createBusiness } from './support/business';
import { expect, test } from './support/fixtures';
import {
  APPROVED_CARD,
  DECLINED_CARD,
  openCheckout,
  subscribeWithCard,
} from './support/number-screens';
import { buyNumber, findAvailableNumber } from './support/numbers';
import { setFault } from './support/simulator';

test('acceptance 2: paying with a valid card shows an active number', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const e164 = await findAvailableNumber(token, '512');
  const phone = await openPhone({ token, path: '/numbers/start' });

  await phone.getByRole('button', { name: 'Continue' }).click();
  await openCheckout(phone, e164);
  await subscribeWithCard(phone, APPROVED_CARD);

  const numberCard = phone.getByRole('button', { name: /Main line.*Active/ });
  await expect(numberCard).toContainText(formatPhoneNumber(e164));
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(phone).toHaveURL(/\/calls$/);
});

test('acceptance 3: a declined card shows an error and creates no number', async ({
  openPhone,
}) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/numbers/search' });

  await openCheckout(phone, await findAvailableNumber(token, '303'));
  await subscribeWithCard(phone, DECLINED_CARD);

  await expect(phone.getByRole('alert')).toContainText('Your payment was declined');
  expect(await callApi('GET', '/numbers', { token })).toEqual([]);
});

test('after a refusal the owner picks again without paying twice', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const refusedNumber = await findAvailableNumber(token, '617');
  await setFault('buy_number', 'refuse', refusedNumber);
  const phone = await openPhone({ token, path: '/numbers/search' });
  await openCheckout(phone, refusedNumber);
  await subscribeWithCard(phone, APPROVED_CARD);
  await expect(phone.getByRole('alert')).toContainText('turned this request down');

  await phone.getByRole('button', { name: 'Pick another number' }).click();
  await openCheckout(phone, await findAvailableNumber(token, '619'));
  await phone.getByRole('button', { name: 'Get this number' }).click();

  await expect(phone.getByRole('button', { name: /Main line.*Active/ })).toContainText('(619)');
});

test('an unverified receipt pays for the number after a restart', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/numbers/search' });
  await openCheckout(phone, await findAvailableNumber(token, '702'));
  await phone.route('**/billing/receipts', (route) => route.abort('internetdisconnected'));
  await subscribeWithCard(phone, APPROVED_CARD);
  await expect(phone.getByRole('alert')).toContainText('No connection');

  await phone.unrouteAll();
  await phone.reload();
  await phone.getByRole('button', { name: 'Get this number' }).click();

  await expect(phone.getByRole('button', { name: /Main line.*Active/ })).toBeVisible();
});

test('the owner routes a number to an employee', async ({ openPhone }) => {
  const owner = await createBusiness();
  await buyNumber(owner.token);
  await addEmployee(owner, { displayName: 'June Okafor' });
  const phone = await openPhone({ token: owner.token, path: '/numbers' });

  await phone.getByRole('button', { name: /Main line.*Active/ }).click();
  await phone.getByRole('button', { name: 'Calls go to: Maya Chen' }).click();
  await phone.getByRole('radio', { name: 'June Okafor' }).click();
  await phone.getByRole('button', { name: 'Save number' }).click();

  await expect(phone.getByText('Calls go to June Okafor')).toBeVisible();
});
