import { addEmployee, createBusiness, inviteEmployee } from '../support/business';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { buyNumber } from '../support/numbers';
import { createMenu, createRingGroup } from '../support/receptionist';
import { captureLoadStates } from '../support/request-states';
import { captureScreen, captureWithText } from '../support/screenshots';

const LONG_NAME = 'After-hours emergency repairs and weekend call-outs downtown';

async function createReceptionist() {
  const owner = await createBusiness();
  const { token } = owner;
  const number = await buyNumber(token);
  const june = await addEmployee(owner, { displayName: 'June Okafor' });
  const sam = await inviteEmployee(owner, { displayName: 'Sam Lindqvist' });
  const memberIds = [owner.member.id, june.member.id, sam.id];
  const group = await createRingGroup(token, { name: 'Bookings', memberIds });
  const groupTarget = { type: 'group', id: group.id } as const;
  const menu = await createMenu(token, {
    numberIds: [number.id],
    timeoutAction: groupTarget,
    options: [
      { key: '1', target: groupTarget },
      { key: '2', target: { type: 'member', id: june.member.id } },
      { key: '9', target: { type: 'voicemail', id: null } },
    ],
  });
  const longGroup = await createRingGroup(token, { name: LONG_NAME, memberIds });
  await createMenu(token, {
    name: LONG_NAME,
    options: [{ key: '1', target: { type: 'group', id: longGroup.id } }],
  });
  return { token, menu };
}

test('receptionist: first use', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({
    token,
    path: '/menus',
    storage: { microphonePermission: 'blocked' },
  });
  await captureWithText(phone, 'Create a receptionist', 'menus-empty');
  await pressButton(phone, 'Create a receptionist');
  await captureWithText(phone, 'No greeting yet', 'menu-new');
  await pressButton(phone, 'Record');
  await captureWithText(phone, 'Tap to record', 'greeting-idle');
  await pressButton(phone, 'Start recording');
  await captureWithText(phone, 'Open settings', 'greeting-microphone-denied');

  await phone.goto('/ring-groups');
  await captureWithText(phone, 'Create a ring group', 'ring-groups-empty');
  await pressButton(phone, 'Create a ring group');
  await pressButton(phone, 'Save ring group');
  await captureWithText(phone, 'Enter a name', 'ring-group-errors');
});

test('receptionist: loading and error', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/menus' });
  await captureLoadStates(phone, '/menus', 'menus');
});

test('receptionist: recorder and editor', async ({ openPhone }) => {
  const { token, menu } = await createReceptionist();
  const phone = await openPhone({ token, path: `/menus/${menu.id}` });
  await expect(phone.getByText('2 of 3 online')).toBeVisible();
  await pressButton(phone, 'Record');
  await pressButton(phone, 'Start recording');
  await captureWithText(phone, '0:02', 'greeting-recording');
  await pressButton(phone, 'Stop recording');
  await captureWithText(phone, 'Save greeting', 'greeting-review');
  await phone.context().setOffline(true);
  await pressButton(phone, 'Save greeting');
  await captureWithText(phone, 'Your recording is still here', 'greeting-offline');
  await phone.context().setOffline(false);
  await expect(phone.getByText('No connection', { exact: true })).toHaveCount(0);
  await pressButton(phone, 'Save greeting');
  await captureWithText(phone, 'Welcome greeting', 'menu-editor');

  await pressButton(phone, /After 5 seconds/);
  await captureWithText(phone, 'If they press nothing', 'menu-timeout-sheet');
  await pressButton(phone, 'Close');
  await pressButton(phone, /^Key 9/);
  await phone.getByRole('radio', { name: 'Key 8' }).click();
  await captureWithText(phone, 'Remove key 8', 'menu-key-sheet');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Save receptionist');
  await expect(phone.getByText('clashes with')).toBeVisible();
  await phone.getByText('Delete receptionist').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'menu-key-clash');
});

test('receptionist: lists and ring group', async ({ openPhone }) => {
  const { token } = await createReceptionist();
  const phone = await openPhone({ token, path: '/menus' });
  await captureWithText(phone, '1 · Bookings', 'menus');
  await phone.goto('/ring-groups');
  await captureWithText(phone, '2 of 3 online', 'ring-groups');
  await pressButton(phone, /Bookings/);
  await captureWithText(phone, 'Who rings', 'ring-group-editor');
  await pressButton(phone, 'Delete ring group');
  await pressButton(phone, 'Delete');
  await captureWithText(phone, 'Can’t delete Bookings', 'ring-group-in-use');
});
