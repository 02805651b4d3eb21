import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { setAppState } from '@/test/app-state';
import { createFakeServices } from '@/test/fake-services';
import { emitSocketEvent, getSocket } from '@/test/fake-socket';
import { renderApp, setNetworkAvailable } from '@/test/render-app';

test.each([
  ['inactive', true],
  ['background', false],
])('the app state %s gives isFocused=%s', async (appState, expected) => {
  await renderApp('/contacts');

  await setAppState(appState);

  expect(focusManager.isFocused()).toBe(expected);
});

test('reads the network state again in the foreground', async () => {
  await renderApp('/contacts');

  await setAppState('background');
  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test.each([
  ['cellular', 1],
  ['wifi', 0],
])('a report of %s after wifi reopens the socket %i times', async (networkType, expectedCount) => {
  await renderApp('/contacts');
  await setNetworkAvailable(true, 'wifi');
  await emitSocketEvent('connect');
  getSocket().connect.mockClear();

  await setNetworkAvailable(true, networkType);

  expect(getSocket().connect).toHaveBeenCalledTimes(expectedCount);
});

test('reads a permission again on the return from system settings', async () => {
  const { services } = await renderApp('/calls', {
    services: createFakeServices({ notificationStatus: 'blocked' }),
  });

  await setAppState('background');
  services.notifications.permission.getStatus.mockResolvedValue('granted');
  await setAppState('active');

  expect(services.notifications.getPushToken).toHaveBeenCalledTimes(1);
});

test.each([
  [{ type: 'message.received', conversationId: 'conversation-1' }, '/conversations/conversation-1'],
  [{ type: 'call.missed', callId: 'call-1' }, '/calls/call-1'],
  [{ type: 'port.status', portId: 'port-1' }, '/ports/port-1'],
])('a cold start from a tap on %j opens %s', async (data, expectedPath) => {
  const services = createFakeServices();
  services.notifications.addTapListener.mockImplementationOnce((listener) => {
    listener(data);
    return () => {};
  });

  await renderApp('/', { services });

  expect(screen).toHavePathname(expectedPath);
});
