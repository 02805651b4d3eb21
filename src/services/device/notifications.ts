import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService, PushData } from '../types';
import { createPermission } from './permission';
import { getSubjectId, parsePushData, type SubjectKey } from './push-data';

async function dismissNotifications(key: SubjectKey, subjectId: string): Promise<void> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    notifications
      .filter((notification) => getSubjectId(notification, key) === subjectId)
      .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

/** Android shows the permission prompt only once a channel exists. iOS ignores channels. */
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('incoming-calls', {
    name: 'Incoming calls',
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE },
    vibrationPattern: [0, 800, 400, 800, 400, 800],
  });
  await Notifications.setNotificationChannelAsync('missed-calls', {
    name: 'Missed calls and voicemail',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync('messages', {
    name: 'Texts',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('account', {
    name: 'Numbers and billing',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createNotificationService(): NotificationService {
  let visibleConversationId: string | null = null;

  function isShownInForeground(data: PushData | null): boolean {
    if (data && 'conversationId' in data) return data.conversationId !== visibleConversationId;
    // The socket drives the call screens, so a call push would be a duplicate.
    return data === null || !('callId' in data);
  }

  Notifications.setNotificationHandler({
    handleNotification: async (notification) => {
      const isShown = isShownInForeground(parsePushData(notification));
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    permission: createPermission(Notifications.getPermissionsAsync, async () => {
      await createChannels();
      return Notifications.requestPermissionsAsync();
    }),

    async getPushToken() {
      await createChannels();
      return (await Notifications.getExpoPushTokenAsync()).data;
    },

    unregisterPushToken: Notifications.unregisterForNotificationsAsync,

    addIncomingCallListener(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        if (parsePushData(notification)?.type === 'call.incoming') listener();
      });
      return () => subscription.remove();
    },

    addTapListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const data = parsePushData(response.notification);
        if (data) listener(data);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    dismissCallNotifications: (callId) => dismissNotifications('callId', callId),

    setVisibleConversation(conversationId) {
      visibleConversationId = conversationId;
    },

    async listNotifiedConversationIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      const conversationIds = notifications.flatMap(
        (notification) => getSubjectId(notification, 'conversationId') ?? [],
      );
      return [...new Set(conversationIds)];
    },

    dismissConversationNotifications: (conversationId) =>
      dismissNotifications('conversationId', conversationId),

    dismissAllNotifications: Notifications.dismissAllNotificationsAsync,

    async setBadgeCount(count) {
      // On Android a count of 0 would dismiss every notification, including those of calls.
      if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
    },
  };
}
