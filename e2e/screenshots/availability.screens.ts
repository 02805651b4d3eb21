import { signInDemoMember } from '../support/api';
import { getStatusCard, saveSchedule } from '../support/availability';
import { createBusiness } from '../support/business';
import { pressButton } from '../support/buttons';
import { getButton } from '../support/calls';
import { test } from '../support/fixtures';
import { captureLoadStates } from '../support/request-states';
import { captureScreen } from '../support/screenshots';

test('first hours', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/availability' });
  await getButton(phone, 'Choose my own hours').waitFor();
  await captureScreen(phone, 'availability-empty');
  await pressButton(phone, /^Use Mon–Fri/);
  await getButton(phone, 'Add hours').waitFor();
  await captureScreen(phone, 'availability-weekdays');
  await pressButton(phone, 'Add hours');
  await phone.getByRole('switch', { name: 'All day' }).click();
  await pressButton(phone, 'Save hours');
  await captureScreen(phone, 'availability-add');
  await phone.context().setOffline(true);
  await phone.getByRole('radio', { name: 'Weekend' }).click();
  await pressButton(phone, 'Save hours');
  await captureScreen(phone, 'availability-offline');
});

test('a varied week and its editor', async ({ openPhone }) => {
  const { token } = await createBusiness();
  await saveSchedule(token, [
    { day: 1, start: '09:00', end: '17:00', state: 'online' },
    { day: 2, start: '08:00', end: '12:00', state: 'online' },
    { day: 2, start: '12:00', end: '14:00', state: 'offline' },
    { day: 2, start: '14:00', end: '18:30', state: 'online' },
    { day: 3, start: '00:00', end: '00:00', state: 'online' },
    { day: 5, start: '10:30', end: '22:45', state: 'online' },
    { day: 6, start: '22:00', end: '06:00', state: 'online' },
  ]);
  const phone = await openPhone({ token, path: '/availability' });
  await getStatusCard(phone).click();
  await phone.getByText(/then by your schedule$/).waitFor();
  await captureScreen(phone, 'availability-week');
  await pressButton(phone, /^Tuesday/);
  await captureScreen(phone, 'availability-day');
  await pressButton(phone, '8 AM – 12 PM');
  await getButton(phone, 'Save hours').waitFor();
  await captureScreen(phone, 'availability-edit');
  await phone.getByRole('radio', { name: 'Weekdays' }).click();
  await phone.getByLabel('Ends').fill('02:00');
  await pressButton(phone, 'Save hours');
  await phone.getByText(/ overlaps /).waitFor();
  await captureScreen(phone, 'availability-overlap');
  await pressButton(phone, 'Delete hours');
  await captureScreen(phone, 'availability-delete');
});

test('loading and error', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/availability' });
  await captureLoadStates(phone, '/session/schedule', 'availability');
});

test('a teammate who is off', async ({ openPhone }) => {
  const { token } = await signInDemoMember('owner');
  const phone = await openPhone({ token, path: '/team' });
  await phone.getByText('Sam Lindqvist').waitFor();
  await captureScreen(phone, 'availability-team');
});
