import * as Notifications from 'expo-notifications';

import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

function buildNotification(callId) {
  const data = { type: 'call.incoming', callId };
  return { request: { identifier: `notification-${callId}`, content: { data } } };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission response %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  await expect(createNotificationService().permission.getStatus()).resolves.toBe(expected);
});

test('hides a call push in the foreground', async () => {
  createNotificationService();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  await expect(handleNotification(buildNotification('1'))).resolves.toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

test('reports and clears the tap that launched the app', () => {
  const notification = buildNotification('1');
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  const listener = jest.fn();

  createNotificationService().addTapListener(listener);

  expect(listener).toHaveBeenCalledWith({ type: 'call.incoming', callId: '1' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("dismisses only the given call's notifications", async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(['1', '2'].map(buildNotification));

  await createNotificationService().dismissCallNotifications('2');

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['notification-2']]);
});
