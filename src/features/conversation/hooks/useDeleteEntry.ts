import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteMessage, deleteNote } from '@/src/api/timeline';
import { useServices } from '@/src/services';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

import { findOutboxItem, removeOutboxItems } from '../lib/outbox-store';
import { patchTimelines } from '../lib/timeline-cache';

const DELETIONS = {
  text: {
    sendRequest: deleteMessage,
    dialog: {
      title: 'Delete this text?',
      message: 'It will be removed from the conversation.',
      confirmLabel: 'Delete text',
    },
  },
  note: {
    sendRequest: deleteNote,
    dialog: {
      title: 'Delete this note?',
      message: 'It will be removed for everyone on your team.',
      confirmLabel: 'Delete',
    },
  },
};

/** The returned function asks first, and takes the id of an outbox item or of a saved entry. */
export function useDeleteEntry(
  conversationId: string,
  kind: keyof typeof DELETIONS,
): (id: string) => Promise<void> {
  const { sendRequest, dialog } = DELETIONS[kind];
  const queryClient = useQueryClient();
  const services = useServices();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const { mutate: deleteOnServer } = useMutation({
    mutationFn: (id: string) => sendRequest(conversationId, id),
    onSuccess: (_, removedId) => patchTimelines(queryClient, conversationId, { removedId }),
    onError: showErrorToast,
  });

  return async (id) => {
    if (!(await confirm({ ...dialog, destructive: true }))) return;
    if (findOutboxItem(id)) removeOutboxItems(services, [id]);
    else deleteOnServer(id);
  };
}
