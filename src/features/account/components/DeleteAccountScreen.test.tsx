import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { getStorageKey } from '@/src/data/user-storage';
import { buildEmployee, buildMember, buildNumber, buildSession } from '@/test/factories';
import { fakeServer } from '@/test/fake-server';
import { pressButton, renderApp, setNetworkAvailable } from '@/test/render-app';

const DELETE_ROUTE = 'DELETE /account';

function renderDeletion(session = buildSession(), path = '/delete-account') {
  return renderApp(path, {
    session,
    responses: {
      'GET /numbers': [buildNumber(), buildNumber({ id: 'number-old', state: 'released' })],
      'GET /members': [buildMember(), buildEmployee()],
      [DELETE_ROUTE]: undefined,
    },
  });
}

async function submitConfirmation(text) {
  await pressButton('Delete account and business');
  fireEvent.changeText(screen.getByLabelText('Type “DELETE” to confirm'), text);
  await pressButton('Delete forever');
}

test('an owner sees the held numbers and the employees that are affected', async () => {
  await renderDeletion();

  expect(screen.getByText(/^\(415\) 555-0132 is released/)).toBeOnTheScreen();
  expect(screen.getByText(/^Theo Brooks loses access/)).toBeOnTheScreen();
  expect(screen.getByText('Port out numbers to keep')).toBeOnTheScreen();
});

test('another word sends no request', async () => {
  await renderDeletion();

  await submitConfirmation('yes');

  expect(screen.getByText('Enter the word DELETE')).toBeOnTheScreen();
  expect(fakeServer.getRequests(DELETE_ROUTE)).toHaveLength(0);
});

test('the word in any case deletes the account and this phone’s data', async () => {
  const draftsKey = getStorageKey(buildSession().userId, 'drafts');
  const { services } = await renderDeletion();
  await AsyncStorage.setItem(draftsKey, '{}');

  await submitConfirmation('Delete ');

  expect(screen).toHavePathname('/sign-in');
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(await AsyncStorage.getItem(draftsKey)).toBeNull();
});

test('without a connection the owner stays signed in', async () => {
  await renderDeletion();
  await setNetworkAvailable(false);

  await submitConfirmation('DELETE');

  expect(screen).toHavePathname('/delete-account');
  expect(screen.getAllByText('No connection')).toHaveLength(2);
  expect(screen.getByLabelText('Type “DELETE” to confirm')).toHaveDisplayValue('DELETE');
});

test('an employee deletes their account after a dialog', async () => {
  await renderDeletion(buildSession({ member: buildEmployee() }));

  await pressButton('Delete my account');
  expect(fakeServer.getRequests(DELETE_ROUTE)).toHaveLength(0);
  await pressButton('Yes, delete it');

  expect(screen).toHavePathname('/sign-in');
});

test('a user without a business deletes their account in onboarding', async () => {
  await renderDeletion(buildSession({ member: null, business: null }), '/onboarding');

  await pressButton('Delete account');
  await pressButton('Yes, delete it');

  expect(fakeServer.getRequests(DELETE_ROUTE)).toHaveLength(1);
  expect(screen).toHavePathname('/sign-in');
});
