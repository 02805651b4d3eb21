import { callApi, createEmail } from './support/api';
import { createBusiness, inviteEmployee } from './support/business';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import {
  enterCode,
  enterWrongCode,
  failNextCodeMail,
  requestCode,
  signIn,
} from './support/sign-in';

test('acceptance 1: a new business is offered a number or a port, and every list is empty', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signIn(phone, createEmail());
  await phone.getByLabel('Your name').fill('Dana Fox');
  await pressButton(phone, 'Continue');
  await phone.getByLabel('Business name').fill('Fox Bikes');
  await expect(phone.getByText('Central Time (Chicago)')).toBeVisible();
  await pressButton(phone, 'Create business');

  await expect(phone.getByRole('radio', { name: /Get a new number/ })).toBeVisible();
  await expect(phone.getByRole('radio', { name: /Port my number/ })).toBeVisible();

  await pressButton(phone, 'I’ll do this later');
  await expect(phone.getByText('Add your first business number')).toBeVisible();
  for (const [tab, expectedText] of [
    ['Messages', 'Add your first business number'],
    ['Contacts', 'No contacts yet'],
    ['Team', 'It’s just you so far'],
  ] as const) {
    await phone.getByRole('tab', { name: tab }).click();
    await expect(phone.getByText(expectedText).last()).toBeVisible();
  }
  for (const tile of ['Numbers', 'Receptionist', 'Ring groups']) {
    await expect(phone.getByRole('button', { name: `${tile} None yet` })).toBeVisible();
  }
});

test('an invited employee joins, and the owner sees their status live', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const email = createEmail('theo');
  const ownerPhone = await openPhone({ token, path: '/team' });
  await pressButton(ownerPhone, 'Invite an employee');
  await ownerPhone.getByLabel('Name', { exact: true }).fill('Theo Brandt');
  await ownerPhone.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(ownerPhone, 'Send invitation');
  await expect(ownerPhone.getByRole('heading', { name: 'Invited' })).toBeVisible();

  const employeePhone = await openPhone();
  await signIn(employeePhone, email);
  await expect(employeePhone.getByText('Harbor Plumbing')).toBeVisible();
  await pressButton(employeePhone, 'Join');
  await expect(ownerPhone.getByRole('button', { name: 'Theo Brandt Online 802' })).toBeVisible();

  await employeePhone.getByRole('switch', { name: 'Online' }).click();
  await expect(ownerPhone.getByRole('button', { name: 'Theo Brandt Offline 802' })).toBeVisible();
  await expect(employeePhone.getByRole('tab', { name: 'Team' })).toHaveCount(0);
});

test('declining an invitation leads to creating a business', async ({ openPhone }) => {
  const invitation = await inviteEmployee(await createBusiness());
  const phone = await openPhone();
  await signIn(phone, invitation.email);

  await pressButton(phone, 'Decline and create my own business');
  await pressButton(phone, 'Decline');

  await expect(phone.getByLabel('Your name')).toBeVisible();
});

test('a wrong code is refused, and the right one then works', async ({ openPhone }) => {
  const email = createEmail();
  const phone = await openPhone();
  await requestCode(phone, email);

  await enterWrongCode(phone, email);
  await expect(phone.getByText('That code isn’t right')).toBeVisible();

  await enterCode(phone, email);
  await expect(phone.getByLabel('Your name')).toBeVisible();
});

test('Resend signs in after mail was down', async ({ openPhone }) => {
  const email = createEmail();
  const phone = await openPhone();
  await failNextCodeMail(phone);
  await requestCode(phone, email);
  await expect(phone.getByText('We couldn’t send your code')).toBeVisible();

  await pressButton(phone, 'Resend');
  await enterCode(phone, email);

  await expect(phone.getByLabel('Your name')).toBeVisible();
});

test('signing out revokes the token', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/settings' });

  await pressButton(phone, 'Sign out');
  await pressButton(phone, 'Yes, sign out');

  await expect(phone.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(callApi('GET', '/session', { token })).rejects.toThrow('401');
});
