import * as Notifications from 'expo-notifications';

import type { CallPushData, ConversationPushData, NotificationService, PushData } from '../types';
import { createPermission } from './permission';

const CALL_PUSH_TYPES: CallPushData['type'][] = ['call.incoming', 'call.missed', 'call.voicemail'];
const CONVERSATION_PUSH_TYPES: ConversationPushData['type'][] = [
  'message.received',
  'conversation.assigned',
  'note.mentioned',
  'scheduled-text.needs-review',
];

function parsePushData(notification: Notifications.Notification): PushData | null {
  const { data } = notification.request.content;
  const conversationType = CONVERSATION_PUSH_TYPES.find((candidate) => candidate === data?.type);
  if (conversationType && typeof data?.conversationId === 'string') {
    return { type: conversationType, conversationId: data.conversationId };
  }
  if (data?.type === 'port.status' && typeof data.portId === 'string') {
    return { type: data.type, portId: data.portId };
  }
  const type = CALL_PUSH_TYPES.find((candidate) => candidate === data?.type);
  return type && typeof data?.callId === 'string' ? { type, callId: data.callId } : null;
}

async function dismissNotifications(isMatch: (data: PushData) => boolean): Promise<void> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    notifications
      .filter((notification) => {
        const data = parsePushData(notification);
        return data !== null && isMatch(data);
      })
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

    dismissCallNotifications: (callId) =>
      dismissNotifications((data) => 'callId' in data && data.callId === callId),

    setVisibleConversation(conversationId) {
      visibleConversationId = conversationId;
    },

    async listNotifiedConversationIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      const conversationIds = notifications
        .map(parsePushData)
        .flatMap((data) => (data && 'conversationId' in data ? [data.conversationId] : []));
      return [...new Set(conversationIds)];
    },

    dismissConversationNotifications: (conversationId) =>
      dismissNotifications(
        (data) => 'conversationId' in data && data.conversationId === conversationId,
      ),

    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
  };
}
