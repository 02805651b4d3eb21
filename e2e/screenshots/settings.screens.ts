import { signInDemoMember } from '../support/api';
import { addEmployee, createBusiness } from '../support/business';
import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Alexandria Konstantinopoulou-Featherstonehaugh de la Fuentes';

test('settings of the owner', async ({ openPhone }) => {
  const { token } = await signInDemoMember('owner');
  const phone = await openPhone({ token, path: '/settings' });
  await phone.getByText('2 active').waitFor();
  await captureScreen(phone, 'settings');

  await pressButton(phone, /Appearance/);
  await captureScreen(phone, 'settings-appearance');
  await pressButton(phone, 'Close');
  await phone.getByRole('dialog').waitFor({ state: 'detached' });

  await phone.getByText(/^Deskbell \d/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-end');

  await pressButton(phone, /Maya Chen/);
  await captureScreen(phone, 'profile');
  await pressButton(phone, 'Back');

  await pressButton(phone, /Name and time zone/);
  await captureScreen(phone, 'business-details');

  await pressButton(phone, /^Time zone/);
  await phone.getByRole('searchbox').fill('chicago');
  await phone.getByRole('radio', { name: /Central Time/ }).click();
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.getByLabel('Business name').fill('');
  await pressButton(phone, 'Save details');
  await phone.getByText('Enter your business name').waitFor();
  await captureScreen(phone, 'business-details-error');
});

test('settings of an employee', async ({ openPhone }) => {
  const owner = await createBusiness({ name: LONG_NAME });
  const { token } = await addEmployee(owner, { displayName: LONG_NAME });
  const storage = { microphonePermission: 'blocked', notificationPermission: 'blocked' };
  const phone = await openPhone({ token, path: '/settings', storage });
  await phone.getByText('Blocked numbers').waitFor();
  await captureScreen(phone, 'settings-employee');

  await pressButton(phone, /Ext\. 802/);
  await phone.getByText('No numbers yet').waitFor();
  await phone.context().setOffline(true);
  await pressButton(phone, 'Save profile');
  await captureScreen(phone, 'profile-offline');
});
