import { callApi } from './support/api';
import { pressButton } from './support/buttons';
import { answerCall, getCallScreen } from './support/calls';
import { expect, test } from './support/fixtures';
import { routeNumber } from './support/numbers';
import { waitUntilCached } from './support/offline';
import { signIn } from './support/sign-in';
import { placeCall, waitForCall } from './support/simulator';
import { createCustomerNumber, createTextingTeam } from './support/texts';

test('removing an employee ends their call, signs their phone out and keeps their history', async ({
  openPhone,
}) => {
  const { owner, employee, number } = await createTextingTeam();
  const customer = createCustomerNumber();
  await routeNumber(owner.token, number, { type: 'member', id: employee.member.id });
  const { id } = await callApi<{ id: string }>('POST', '/conversations', {
    token: employee.token,
    body: { numberId: number.id, to: customer },
  });
  await callApi('POST', `/conversations/${id}/messages`, {
    token: employee.token,
    body: { id: crypto.randomUUID(), body: 'On my way' },
  });
  const ownerPhone = await openPhone({ token: owner.token, path: '/team' });
  const employeePhone = await openPhone({ token: employee.token, path: '/calls' });
  await waitUntilCached(employeePhone, 'Harbor Plumbing');
  const call = await placeCall(number.e164, customer);
  await answerCall(employeePhone);

  await ownerPhone.getByText('Theo Brandt').click();
  await pressButton(ownerPhone, 'Remove from team');
  await expect(ownerPhone.getByText(/^Main line, \(/)).toBeVisible();
  await expect(ownerPhone.getByText('They’re on a call now')).toBeVisible();
  await pressButton(ownerPhone, 'Yes, remove');

  await expect(employeePhone.getByText('You’re no longer part of Harbor Plumbing')).toBeVisible();
  await expect(getCallScreen(employeePhone)).toBeHidden();
  await waitForCall(call.id, { state: 'ended' });
  const savedItems = await employeePhone.evaluate(() => JSON.stringify(localStorage));
  expect(savedItems).not.toMatch(/deskbell\.(user|offline-cache)/);

  await expect(ownerPhone.getByText('It’s just you so far')).toBeVisible();
  await ownerPhone.getByRole('tab', { name: 'Messages' }).click();
  await expect(ownerPhone.getByText(/Theo: On my way/)).toBeVisible();

  await signIn(employeePhone, employee.email);
  await expect(employeePhone).toHaveURL(/\/onboarding$/);
});
