import { formatPhoneNumber } from '../src/shared/lib/phone-number';
import { pressButton } from './support/buttons';
import { createConversation, getComposer, getTimelineText } from './support/conversation';
import { expect, test } from './support/fixtures';
import { createMenu } from './support/receptionist';
import { createTextingTeam, sendCustomerText } from './support/texts';

test('a release is refused for a menu route, and then keeps the history', async ({ openPhone }) => {
  const { owner, employee, number, path, inbound } = await createConversation();
  await createMenu(owner.token, { name: 'Front desk', numberIds: [number.id] });
  await sendCustomerText({ ...inbound, body: 'Are you open today?' });
  const employeePhone = await openPhone({ token: employee.token, path });
  await expect(getComposer(employeePhone)).toBeVisible();
  const phone = await openPhone({ token: owner.token, path: '/numbers' });
  await phone.getByRole('button', { name: formatPhoneNumber(number.e164) }).click();

  await pressButton(phone, 'Release number');
  await expect(phone.getByText('go to the receptionist “Front desk”')).toBeVisible();
  await pressButton(phone, 'Send calls elsewhere');
  await phone.getByRole('radio', { name: /^Voicemail/ }).click();
  await pressButton(phone, 'Release number');
  await expect(phone.getByText('Billing continues until you cancel')).toBeVisible();
  await pressButton(phone, 'Yes, release it');
  await pressButton(phone, 'Done');

  await expect(
    phone.getByRole('heading', { name: 'Add your first business number' }),
  ).toBeVisible();
  await expect(employeePhone.getByText('This number was released')).toBeVisible();
  await expect(getTimelineText(employeePhone, 'Are you open today?')).toBeVisible();
});

test('an owner deletes the account, which signs the team out', async ({ openPhone }) => {
  const { owner, employee } = await createTextingTeam();
  const employeePhone = await openPhone({ token: employee.token, path: '/calls' });
  await expect(employeePhone.getByText('No calls yet')).toBeVisible();
  const phone = await openPhone({ token: owner.token, path: '/settings' });

  await pressButton(phone, 'Delete account');
  await pressButton(phone, 'Delete account and business');
  await phone.getByLabel('Type “DELETE” to confirm').fill('delete');
  await pressButton(phone, 'Delete forever');

  await expect(phone.getByText('Your account was deleted')).toBeVisible();
  await expect(phone).toHaveURL(/\/sign-in$/);
  await expect(employeePhone).toHaveURL(/\/sign-in$/);
});
