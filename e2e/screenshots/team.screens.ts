import { E2E_API_URL } from '../../scripts/lib/e2e-config';
import { callApi } from '../support/api';
import { addEmployee, createBusiness, inviteEmployee } from '../support/business';
import { test } from '../support/fixtures';
import { buyNumber } from '../support/numbers';
import { captureScreen } from '../support/screenshots';
import { clickButton } from '../support/sign-in';

const LONG_NAME = 'Alexandria Konstantinopoulou-Featherstonehaugh de la Fuentes';

test('team', async ({ openPhone }) => {
  const owner = await createBusiness();
  await buyNumber(owner.token);
  await addEmployee(owner);
  const { token } = await addEmployee(owner, { displayName: LONG_NAME });
  await callApi('PUT', '/session/status', { token, body: { status: 'offline' } });
  await inviteEmployee(owner, { displayName: 'Rosa Diaz' });
  const phone = await openPhone({ token: owner.token, path: '/team' });
  await phone.getByText('1 number').waitFor();
  await captureScreen(phone, 'team');

  await phone.getByText(LONG_NAME).click();
  await phone.getByText('Save changes').waitFor();
  await captureScreen(phone, 'member');

  await clickButton(phone, 'Back');
  await phone.getByText('Rosa Diaz').click();
  await phone.getByText('Hasn’t joined yet').waitFor();
  await captureScreen(phone, 'member-invited');

  await clickButton(phone, 'Back');
  await clickButton(phone, 'Invite an employee');
  await phone.getByLabel('Name', { exact: true }).fill('June Okafor');
  await phone.getByLabel('Email', { exact: true }).fill('june@mail.example');
  await captureScreen(phone, 'invite');

  await phone.getByLabel('Extension').fill('8021');
  await clickButton(phone, 'Send invitation');
  await phone.getByText('This clashes with').waitFor();
  await captureScreen(phone, 'invite-error');
});

test('team states', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/team' });
  await phone.getByText('It’s just you so far').waitFor();
  await captureScreen(phone, 'team-empty');

  // The offline cache would otherwise show the team in place of these two states.
  await phone.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('cache'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await phone.route(`${E2E_API_URL}/members`, () => {});
  await phone.reload();
  await phone.getByText('None yet').first().waitFor();
  await captureScreen(phone, 'team-loading');

  await phone.route(`${E2E_API_URL}/members`, (route) => route.fulfill({ status: 500 }));
  await phone.reload();
  await phone.getByText('We couldn’t load this').waitFor();
  await captureScreen(phone, 'team-error');

  await phone.unrouteAll();
  await clickButton(phone, 'Retry');
  await phone.getByText('It’s just you so far').waitFor();
  await phone.context().setOffline(true);
  await clickButton(phone, 'Invite an employee');
  await phone.getByText('Check your connection').waitFor();
  await captureScreen(phone, 'invite-offline');
});
