import { addEmployee, createBusiness } from './support/business';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';

test('profile and business edits reach a teammate without a reload', async ({ openPhone }) => {
  const owner = await createBusiness();
  const employee = await addEmployee(owner);
  const ownerPhone = await openPhone({ token: owner.token, path: '/team' });
  const employeePhone = await openPhone({ token: employee.token, path: '/settings' });
  await expect(ownerPhone.getByText('Theo Brandt')).toBeVisible();

  await pressButton(employeePhone, /Theo Brandt/);
  await employeePhone.getByLabel('Your name').fill('Theo Okafor');
  await pressButton(employeePhone, 'Save profile');
  await expect(ownerPhone.getByText('Theo Okafor')).toBeVisible();

  await ownerPhone.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(ownerPhone, /Name and time zone/);
  await ownerPhone.getByLabel('Business name').fill('Harbor Heating');
  await pressButton(ownerPhone, /^Time zone/);
  await ownerPhone.getByRole('searchbox').fill('chicago');
  await ownerPhone.getByRole('radio', { name: /Central Time/ }).click();
  await pressButton(ownerPhone, 'Save details');
  await expect(employeePhone.getByText('Harbor Heating')).toBeVisible();

  await expect(ownerPhone).toHaveURL(/\/settings$/);
  await ownerPhone.reload();
  await expect(ownerPhone.getByText('Central Time (Chicago)')).toBeVisible();
});
