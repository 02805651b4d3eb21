import * as Notifications from 'expo-notifications';

import type { NotificationService, PushData } from '../types';
import { createPermission } from './permission';

const CALL_PUSH_TYPES: PushData['type'][] = ['call.incoming', 'call.missed', 'call.voicemail'];

function parsePushData(notification: Notifications.Notification): PushData | null {
  const { data } = notification.request.content;
  const type = CALL_PUSH_TYPES.find((candidate) => candidate === data?.type);
  return type && typeof data?.callId === 'string' ? { type, callId: data.callId } : null;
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
}

export function createNotificationService(): NotificationService {
  // In the foreground the socket drives the call screens, so call pushes would be duplicates.
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => {
      const isShown = parsePushData(notification) === null;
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

    async dismissCallNotifications(callId) {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      await Promise.all(
        notifications
          .filter((notification) => parsePushData(notification)?.callId === callId)
          .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
      );
    },
  };
}
