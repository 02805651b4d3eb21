import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { getConversation } from '@/src/api/conversations';
import { useServices, type NotificationService } from '@/src/services';
import { useIsAppActive } from '@/src/shared/hooks/useIsAppActive';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';
import { useIsConnected } from '@/src/stores/connection-store';

import { useUnreadCount } from './useUnreadCount';

const CONVERSATION_PATH_PATTERN = /^\/conversations\/(?!new$)([^/]+)$/;

/** A failed request leaves that conversation's notifications in place. */
async function dismissReadNotifications(notifications: NotificationService): Promise<void> {
  const conversationIds = await notifications.listNotifiedConversationIds();
  await Promise.allSettled(
    conversationIds.map(async (conversationId) => {
      const { unreadCount } = await getConversation(conversationId);
      if (unreadCount === 0) await notifications.dismissConversationNotifications(conversationId);
    }),
  );
}

/** Keeps the phone's notifications and icon badge consistent with what the member has read. */
export function useMessageNotifications(): void {
  const { notifications } = useServices();
  const visibleConversationId = CONVERSATION_PATH_PATTERN.exec(usePathname())?.[1] ?? null;
  const unreadCount = useUnreadCount();
  const isAppActive = useIsAppActive();
  const isConnected = useIsConnected();

  useEffect(() => {
    notifications.setVisibleConversation(visibleConversationId);
    return () => notifications.setVisibleConversation(null);
  }, [notifications, visibleConversationId]);

  useSocketEvent('conversation.updated', ({ id, unreadCount }) => {
    if (unreadCount === 0) void notifications.dismissConversationNotifications(id);
  });

  // A read on another device sends no event to a phone that is suspended or offline.
  useEffect(() => {
    if (isAppActive && isConnected) void dismissReadNotifications(notifications);
  }, [notifications, isAppActive, isConnected]);

  useEffect(() => {
    if (unreadCount !== undefined) void notifications.setBadgeCount(unreadCount);
  }, [notifications, unreadCount]);

  // Unmounting means that the member has signed out or left the business.
  useEffect(() => () => void notifications.setBadgeCount(0), [notifications]);
}
