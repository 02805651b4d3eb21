import { callApi } from '../support/api';
import { inviteEmployee } from '../support/business';
import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { routeNumber } from '../support/numbers';
import { createMenu, createRingGroup } from '../support/receptionist';
import { captureScreen } from '../support/screenshots';
import { createTextingTeam } from '../support/texts';

test('team removal', async ({ openPhone }) => {
  const { owner, employee, number } = await createTextingTeam();
  const target = { type: 'member', id: employee.member.id } as const;
  await routeNumber(owner.token, number, target);
  await createMenu(owner.token, { options: [{ key: '2', target }], timeoutAction: target });
  await createRingGroup(owner.token, { memberIds: [target.id] });
  await inviteEmployee(owner, { displayName: 'Rosa Diaz' });
  const employeePhone = await openPhone({ token: employee.token, path: '/calls' });
  const phone = await openPhone({ token: owner.token, path: '/team' });

  await phone.getByText('Rosa Diaz').click();
  await pressButton(phone, 'Cancel invitation');
  await phone.getByText('What happens').waitFor();
  await captureScreen(phone, 'member-cancel-invitation');
  await pressButton(phone, 'Yes, cancel it');

  await phone.getByText('Invitation cancelled').waitFor();
  await phone.getByText('Theo Brandt').click();
  await phone.route('**/removal', () => {});
  await pressButton(phone, 'Remove from team');
  await captureScreen(phone, 'member-remove-loading');

  await phone.unrouteAll();
  await phone.route('**/removal', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await phone.reload();
  await pressButton(phone, 'Remove from team');
  await phone.getByText('We couldn’t load this').waitFor();
  await captureScreen(phone, 'member-remove-error');

  await pressButton(phone, 'Retry');
  await phone.getByText('Sales will be empty').waitFor();
  await captureScreen(phone, 'member-remove');

  await phone.context().setOffline(true);
  await pressButton(phone, 'Yes, remove');
  await phone.getByRole('dialog').getByText('No connection').waitFor();
  await captureScreen(phone, 'member-remove-offline');

  await callApi('DELETE', `/members/${employee.member.id}`, owner);
  await employeePhone.getByText('You’re no longer part of').waitFor();
  await captureScreen(employeePhone, 'sign-in-removed');

  await phone.context().setOffline(false);
  await phone.getByText('Not on your team').waitFor();
  await captureScreen(phone, 'member-removed');
});
