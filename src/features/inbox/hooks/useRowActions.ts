import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  markConversationRead,
  markConversationUnread,
  updateCachedConversation,
  type Conversation,
} from '@/src/api/conversations';
import type { SheetAction } from '@/src/shared/feedback/ActionSheet';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

import { useDoneActions } from './useDoneActions';

export interface RowAction extends SheetAction {
  /** Identifies the accessibility action. */
  name: string;
}

interface RowActionOptions {
  onAssign: (conversation: Conversation) => void;
}

/** Returns a function that lists a row's actions, for its sheet and for screen readers. */
export function useRowActions({
  onAssign,
}: RowActionOptions): (conversation: Conversation) => RowAction[] {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const { markDone, reopen } = useDoneActions();
  const { mutate } = useMutation({
    mutationFn: (sendRequest: () => Promise<Conversation>) => sendRequest(),
    onSuccess: (conversation) => updateCachedConversation(queryClient, conversation),
    onError: showErrorToast,
  });

  function buildDoneAction(conversation: Conversation): RowAction {
    return conversation.isDone
      ? { name: 'reopen', label: 'Reopen', icon: 'restore', onPress: () => reopen(conversation) }
      : {
          name: 'markDone',
          label: 'Mark done',
          icon: 'check-circle-outline',
          onPress: () => markDone(conversation),
        };
  }

  function buildReadAction({ id, unreadCount, inboundCount }: Conversation): RowAction {
    return unreadCount > 0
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
        };
  }

  return (conversation) => [
    buildDoneAction(conversation),
    {
      name: 'assign',
      label: 'Assign',
      icon: 'account-check-outline',
      opensSheet: true,
      onPress: () => onAssign(conversation),
    },
    buildReadAction(conversation),
  ];
}
