import { screen } from '@testing-library/react-native';

import { buildMember } from '@/test/factories';
import { fakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { pressButton, renderApp, setNetworkAvailable } from '@/test/render-app';

const getSwitch = () => screen.getByRole('switch', { name: 'Online' });

test('the switch changes before the server responds', async () => {
  await renderApp('/contacts', {
    responses: { 'PUT /session/status': () => new Promise(() => {}) },
  });

  await pressButton('Online', 'switch');

  expect(getSwitch()).not.toBeChecked();
});

test('the switch saves the status', async () => {
  const responses = { 'PUT /session/status': ({ body }) => buildMember(body) };
  await renderApp('/contacts', { responses });

  await pressButton('Online', 'switch');

  expect(fakeServer.getRequests('PUT /session/status')[0].body).toEqual({ status: 'offline' });
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('without a network the switch reverts at once and says why', async () => {
  await renderApp('/contacts');
  await setNetworkAvailable(false);

  await pressButton('Online', 'switch');

  expect(getSwitch()).toBeChecked();
  // One is the connection bar and the other is the toast.
  expect(screen.getAllByText('No connection')).toHaveLength(2);
});

test('turning notifications on removes the warning and registers the push token', async () => {
  const services = createFakeServices({ notificationStatus: 'requestable' });
  // The user denies the first prompt.
  services.notifications.permission.request.mockResolvedValueOnce('requestable');
  await renderApp('/contacts', { services });

  await pressButton('Turn on');

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  expect(fakeServer.getRequests('PUT /session/push-token').map(({ body }) => body)).toEqual([
    { pushToken: null },
    { pushToken: 'ExponentPushToken[test]' },
  ]);
});

test('turning blocked notifications on opens system settings', async () => {
  const services = createFakeServices({ notificationStatus: 'blocked' });
  await renderApp('/contacts', { services });

  await pressButton('Turn on');

  expect(services.notifications.permission.openSettings).toHaveBeenCalled();
});
