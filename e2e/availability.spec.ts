import { tz } from '@date-fns/tz';
import { addDays, format, set } from 'date-fns';

import { callApi } from './support/api';
import { evaluateSchedulesAt, getStatusCard } from './support/availability';
import { addEmployee, createBusiness } from './support/business';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';

// The browser is in America/Chicago.
const TIME_ZONE = 'America/New_York';

test('acceptance 7: a schedule takes a member online when the clock passes 09:00', async ({
  openPhone,
}) => {
  // The day is far enough ahead that the real clock cannot reach its hours during the test.
  const day = addDays(new Date(), 3, { in: tz(TIME_ZONE) });
  const nextChange = `${format(day, 'EEE')}, 9:00 AM`;
  const owner = await createBusiness({ timeZone: TIME_ZONE });
  const { token } = await addEmployee(owner);
  const ownerPhone = await openPhone({ token: owner.token, path: '/team' });
  const teamRow = ownerPhone.getByRole('button', { name: /Theo Brandt/ });
  const phone = await openPhone({ token, path: '/availability' });

  await getStatusCard(phone).click();
  await pressButton(phone, 'Choose my own hours');
  await phone.getByRole('checkbox', { name: format(day, 'EEEE') }).click();
  await phone.getByLabel('Starts').fill('09:00');
  await phone.getByLabel('Ends').fill('16:30');
  await pressButton(phone, 'Save hours');
  await expect(getStatusCard(phone)).toContainText(`You’re offlineUntil ${nextChange}`);
  await expect(teamRow).toContainText(`Offline until ${nextChange}`);

  await evaluateSchedulesAt(token, set(day, { hours: 9, minutes: 0, seconds: 0 }));

  await expect(getStatusCard(phone)).toBeChecked();
  await expect(getStatusCard(phone)).toContainText(/By your schedule, until .*4:30 PM/);
  await expect(teamRow).toContainText('Online');
  expect(await callApi('GET', '/session', { token })).toMatchObject({
    member: { status: 'online', statusSource: 'schedule' },
  });
});
