import { callApi } from '../support/api';
import { addEmployee, createBusiness, inviteEmployee } from '../support/business';
import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { buyNumber } from '../support/numbers';
import { captureLoadStates, captureSavingState } from '../support/request-states';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Alexandria Konstantinopoulou-Featherstonehaugh de la Fuentes';

test('team', async ({ openPhone }) => {
  const owner = await createBusiness();
  await buyNumber(owner.token);
  await addEmployee(owner);
  const { token } = await addEmployee(owner, { displayName: LONG_NAME });
  await callApi('PUT', '/session/status', { token, body: { status: 'offline' } });
  await inviteEmployee(owner, { displayName: 'Rosa Diaz' });
  const phone = await openPhone({ token: owner.token, path: '/team' });
  await phone.getByText('1 active').waitFor();
  await captureScreen(phone, 'team');

  await phone.getByText(LONG_NAME).click();
  await phone.getByText('Save changes').waitFor();
  await captureScreen(phone, 'member');

  await pressButton(phone, 'Back');
  await phone.getByText('Rosa Diaz').click();
  await phone.getByText('Hasn’t joined yet').waitFor();
  await captureScreen(phone, 'member-invited');

  await pressButton(phone, 'Back');
  await pressButton(phone, 'Invite an employee');
  await phone.getByLabel('Name', { exact: true }).fill('June Okafor');
  await phone.getByLabel('Email', { exact: true }).fill('june@mail.example');
  await captureScreen(phone, 'invite');

  await phone.getByLabel('Extension').fill('8021');
  await pressButton(phone, 'Send invitation');
  await phone.getByText('This clashes with').waitFor();
  await captureScreen(phone, 'invite-error');

  await phone.getByLabel('Extension').fill('810');
  const sendButton = phone.getByRole('button', { name: 'Send invitation' });
  await captureSavingState(sendButton, '/members', 'invite-saving');
});

test('team states', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/team' });
  await phone.getByText('It’s just you so far').waitFor();
  await captureScreen(phone, 'team-empty');

  await captureLoadStates(phone, '/members', 'team');
  await pressButton(phone, 'Retry');
  await phone.getByText('It’s just you so far').waitFor();
  await phone.context().setOffline(true);
  await pressButton(phone, 'Invite an employee');
  await phone.getByText('Check your connection').waitFor();
  await captureScreen(phone, 'invite-offline');
});
