import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  markConversationRead,
  markConversationUnread,
  updateCachedConversation,
  type Conversation,
} from '@/src/api/conversations';
import { getErrorMessage } from '@/src/api/errors';
import type { SheetAction } from '@/src/shared/feedback/ActionSheet';
import { useToast } from '@/src/shared/feedback/ToastProvider';

export interface RowAction extends SheetAction {
  /** Identifies the accessibility action. */
  name: string;
}

/** Returns a function that lists a row's actions, for its sheet and for screen readers. */
export function useRowActions(): (conversation: Conversation) => RowAction[] {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { mutate } = useMutation({
    mutationFn: (sendRequest: () => Promise<Conversation>) => sendRequest(),
    onSuccess: (conversation) => updateCachedConversation(queryClient, conversation),
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });

  return ({ id, unreadCount, inboundCount }) => [
    unreadCount > 0
      ? {
          name: 'markRead',
          label: 'Mark as read',
          icon: 'message-check-outline',
          onPress: () => mutate(() => markConversationRead(id, inboundCount)),
        }
      : {
          name: 'markUnread',
          label: 'Mark as unread',
          icon: 'message-badge-outline',
          onPress: () => mutate(() => markConversationUnread(id)),
        },
  ];
}
