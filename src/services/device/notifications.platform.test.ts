import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  AndroidImportance: {},
  AndroidAudioUsage: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setBadgeCountAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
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

function buildMessageNotification(identifier, conversationId) {
  const data = { type: 'message.received', conversationId };
  return { request: { identifier, content: { data } } };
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

test.each([
  ['conversation-1', false],
  ['conversation-2', true],
  [null, true],
])('with %s on screen, a push for conversation-1 has isShown=%s', async (visibleId, isShown) => {
  createNotificationService().setVisibleConversation(visibleId);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handleNotification(buildMessageNotification('a', 'conversation-1'));

  expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldPlaySound: isShown });
});

describe('with notifications for a call and two conversations', () => {
  beforeEach(() => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      buildNotification('1'),
      buildMessageNotification('a', '1'),
      buildMessageNotification('b', '2'),
      buildMessageNotification('c', '1'),
    ]);
  });

  test('lists each conversation once', async () => {
    await expect(createNotificationService().listNotifiedConversationIds()).resolves.toEqual([
      '1',
      '2',
    ]);
  });

  test("dismisses only the given conversation's notifications", async () => {
    await createNotificationService().dismissConversationNotifications('1');

    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['a'], ['c']]);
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

test.each(['conversation.assigned', 'note.mentioned', 'scheduled-text.needs-review'])(
  'reports a tap on a %s push with its conversation',
  (type) => {
    const data = { type, conversationId: 'conversation-1' };
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { content: { data } } },
    });
    const listener = jest.fn();

    createNotificationService().addTapListener(listener);

    expect(listener.mock.calls).toEqual([[data]]);
  },
);

describe('a port push', () => {
  const data = { type: 'port.status', portId: 'port-1' };
  const notification = { request: { content: { data } } };

  test('is shown in the foreground', async () => {
    createNotificationService();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    await expect(handleNotification(notification)).resolves.toMatchObject({
      shouldShowBanner: true,
    });
  });

  test('reports its port on a tap', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
    const listener = jest.fn();

    createNotificationService().addTapListener(listener);

    expect(listener.mock.calls).toEqual([[data]]);
  });
});

test('a granted permission is not requested again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await expect(createNotificationService().permission.request()).resolves.toBe('granted');

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("creates the server's channels before the permission prompt", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });

  await createNotificationService().permission.request();

  expect(channelIds).toEqual(['incoming-calls', 'missed-calls', 'messages', 'account']);
});

test('sets the badge count on iOS only', async () => {
  await createNotificationService().setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[0]] : []);
});

test('reports a received push to the incoming call listener only for a call', () => {
  const listener = jest.fn();
  createNotificationService().addIncomingCallListener(listener);
  const [handleReceived] = Notifications.addNotificationReceivedListener.mock.lastCall;

  handleReceived(buildMessageNotification('a', '1'));
  handleReceived(buildNotification('1'));

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('with notifications that Android presented in the background', () => {
  const getIdentifier = (tag) => `expo-notifications://foreign_notifications?tag=${tag}&id=0`;

  beforeEach(() => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue(
      ['callId.1', 'callId.12', 'conversationId.1', 'FCM-Notification%3A5'].map((tag) => ({
        request: { identifier: getIdentifier(tag), content: { data: { 'android.text': 'Hi' } } },
      })),
    );
  });

  test('lists a conversation by its tag', async () => {
    await expect(createNotificationService().listNotifiedConversationIds()).resolves.toEqual(['1']);
  });

  test('dismisses a call by its tag', async () => {
    await createNotificationService().dismissCallNotifications('1');

    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([
      [getIdentifier('callId.1')],
    ]);
  });
});
