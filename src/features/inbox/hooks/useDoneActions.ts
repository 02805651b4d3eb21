import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  CONVERSATIONS_QUERY_KEY,
  getConversationQueryKey,
  markConversationDone,
  markConversationUnread,
  reopenConversation,
  updateCachedConversation,
  type Conversation,
} from '@/src/api/conversations';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';

interface DoneActions {
  markDone: (conversation: Conversation) => void;
  reopen: (conversation: Conversation) => void;
}

interface DoneChange {
  conversation: Conversation;
  optimisticFields: Pick<Conversation, 'isDone' | 'unreadCount'>;
  sendRequest: () => Promise<Conversation>;
}

function buildMarkDoneChange(conversation: Conversation): DoneChange {
  return {
    conversation,
    optimisticFields: { isDone: true, unreadCount: 0 },
    sendRequest: () => markConversationDone(conversation.id, conversation.activityCount),
  };
}

function buildReopenChange(conversation: Conversation): DoneChange {
  return {
    conversation,
    optimisticFields: { isDone: false, unreadCount: conversation.unreadCount },
    sendRequest: () => reopenConversation(conversation.id),
  };
}

/** Marking done also marks read, so undoing it restores both. */
function buildUndoMarkDoneChange(conversation: Conversation): DoneChange {
  return {
    ...buildReopenChange(conversation),
    sendRequest: async () => {
      const reopenedConversation = await reopenConversation(conversation.id);
      return conversation.unreadCount > 0
        ? markConversationUnread(conversation.id)
        : reopenedConversation;
    },
  };
}

/** Both actions update the cache optimistically and show a toast with Undo. */
export function useDoneActions(): DoneActions {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { mutate } = useMutation({
    mutationFn: ({ sendRequest }: DoneChange) => sendRequest(),
    // A shared scope sends an Undo after the request that it reverses.
    scope: { id: 'conversation-done' },
    onMutate: ({ conversation, optimisticFields }) => {
      const detail = queryClient.getQueryData<Conversation>(
        getConversationQueryKey(conversation.id),
      );
      const snapshot = detail && detail.version > conversation.version ? detail : conversation;
      // The version is unchanged, so any response or socket event replaces this row.
      updateCachedConversation(queryClient, { ...snapshot, ...optimisticFields });
      return snapshot;
    },
    onSuccess: (conversation, { optimisticFields }) => {
      updateCachedConversation(queryClient, conversation);
      if (optimisticFields.isDone && !conversation.isDone) {
        const { name } = describeRemoteParty(conversation);
        showToast(`Still open: ${name} just texted or called`, { tone: 'info' });
      }
    },
    onError: (error, _change, snapshot) => {
      if (snapshot) updateCachedConversation(queryClient, snapshot);
      // After a timeout, the server may have applied the change.
      void queryClient.invalidateQueries({ queryKey: CONVERSATIONS_QUERY_KEY });
      showErrorToast(error);
    },
  });

  function applyChange(message: string, change: DoneChange, undoChange: DoneChange): void {
    showToast(message, { action: { label: 'Undo', onPress: () => mutate(undoChange) } });
    mutate(change);
  }

  return {
    markDone: (conversation) =>
      applyChange(
        'Marked done',
        buildMarkDoneChange(conversation),
        buildUndoMarkDoneChange(conversation),
      ),
    reopen: (conversation) =>
      applyChange('Reopened', buildReopenChange(conversation), buildMarkDoneChange(conversation)),
  };
}
