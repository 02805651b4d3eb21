import type { Schemas } from '../src/api/types';

import { callApi } from './support/api';
import { addEmployee, createBusiness } from './support/business';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { buyNumber } from './support/numbers';
import { createMenu, createRingGroup } from './support/receptionist';

function listMenus(token: string): Promise<Schemas['Menu'][]> {
  return callApi('GET', '/menus', { token });
}

test('records a greeting, plays it and saves it with the draft', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/menus' });
  await pressButton(phone, 'Create a receptionist');
  await pressButton(phone, 'Add a key');
  await phone.getByRole('radio', { name: /Maya Chen/ }).click();

  await pressButton(phone, 'Record');
  await expect(phone.getByText('For Maya Chen, press 1.')).toBeVisible();
  await pressButton(phone, 'Start recording');
  await expect(phone.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await pressButton(phone, 'Stop recording');
  await pressButton(phone, 'Play recording');
  await expect(phone.getByText(/^0:01 \//)).toBeVisible();
  await pressButton(phone, 'Save greeting');

  await pressButton(phone, 'Play greeting');
  await expect(phone.getByText(/^0:01 \//)).toBeVisible();
  await pressButton(phone, 'Save receptionist');
  await expect(phone.getByText('1 · Maya Chen')).toBeVisible();
  const [menu] = await listMenus(token);
  expect(menu?.greeting?.durationSec).toBeGreaterThanOrEqual(2);
});

test('builds a menu with a new group, a member and a new sub-menu', async ({ openPhone }) => {
  const owner = await createBusiness();
  await buyNumber(owner.token);
  await addEmployee(owner, { displayName: 'Theo Brandt' });
  const phone = await openPhone({ token: owner.token, path: '/menus' });
  await pressButton(phone, 'Create a receptionist');

  await pressButton(phone, 'Add a key');
  await pressButton(phone, 'New ring group');
  await phone.getByRole('checkbox', { name: /Theo Brandt/ }).click();
  await phone.getByRole('textbox', { name: 'Name' }).fill('Sales');
  await pressButton(phone, 'Save ring group');
  await expect(phone.getByRole('button', { name: /^Key 1: Sales.*1 of 1 online/ })).toBeVisible();

  await pressButton(phone, 'Add a key');
  await phone.getByRole('radio', { name: /Theo Brandt/ }).click();

  await pressButton(phone, 'Add a key');
  await phone.getByRole('radio', { name: 'Key 5' }).click();
  await pressButton(phone, 'New menu');
  await expect(phone.getByRole('textbox', { name: 'Name' })).toBeEmpty();
  await phone.getByRole('textbox', { name: 'Name' }).fill('Billing');
  await pressButton(phone, 'Save receptionist');
  await expect(phone.getByRole('button', { name: /^Key 5: Billing/ })).toBeVisible();
  await pressButton(phone, 'Save receptionist');

  await expect(
    phone.getByRole('button', {
      name: /Answers Main line.*1 · Sales.*2 · Theo Brandt.*5 · Billing/,
    }),
  ).toBeVisible();
  await expect(phone.getByText('Reached from Main menu')).toBeVisible();
});

test('refuses key 8 while extension 801 exists, then saves another key', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const number = await buyNumber(token);
  const menu = await createMenu(token, { numberIds: [number.id] });
  const phone = await openPhone({ token, path: `/menus/${menu.id}` });

  await pressButton(phone, 'Add a key');
  await phone.getByRole('radio', { name: 'Key 8' }).click();
  await phone.getByRole('radio', { name: /Voicemail/ }).click();
  await pressButton(phone, 'Save receptionist');
  await expect(phone.getByText(/Key 8 .* clashes with Maya Chen’s extension, 801/)).toBeVisible();

  await pressButton(phone, /^Key 8: Voicemail/);
  await phone.getByRole('radio', { name: 'Key 9' }).click();
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Save receptionist');
  await expect(phone.getByText('Main menu saved')).toBeVisible();
  expect(await listMenus(token)).toMatchObject([{ options: [{ key: '9' }] }]);
});

test('refuses to delete a ring group that a key uses', async ({ openPhone }) => {
  const { token, member } = await createBusiness();
  const group = await createRingGroup(token, { memberIds: [member.id] });
  await createMenu(token, { options: [{ key: '1', target: { type: 'group', id: group.id } }] });
  const phone = await openPhone({ token, path: '/ring-groups' });

  await pressButton(phone, /Sales/);
  await pressButton(phone, 'Delete ring group');
  await pressButton(phone, 'Delete');

  await expect(phone.getByText('Sales is still used by: • Key 1 in Main menu')).toBeVisible();
});
