import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteMessage, retryMessage } from '@/src/api/timeline';
import { useServices } from '@/src/services';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

import { findOutboxItem, removeOutboxItems, retryOutboxItem } from '../lib/outbox-store';
import { patchTimelines } from '../lib/timeline-cache';

export interface FailedTextActions {
  retryText: (id: string) => void;
  deleteText: (id: string) => Promise<void>;
}

/** Each action takes the id of an outbox text or of a message that failed on the server. */
export function useFailedTextActions(conversationId: string): FailedTextActions {
  const queryClient = useQueryClient();
  const services = useServices();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();

  const { mutate: retryOnServer } = useMutation({
    mutationFn: (id: string) => retryMessage(conversationId, id),
    onSuccess: (entry, removedId) => {
      patchTimelines(queryClient, conversationId, { removedId });
      patchTimelines(queryClient, conversationId, { entry });
    },
    onError: showErrorToast,
  });
  const { mutate: deleteOnServer } = useMutation({
    mutationFn: (id: string) => deleteMessage(conversationId, id),
    onSuccess: (_, removedId) => patchTimelines(queryClient, conversationId, { removedId }),
    onError: showErrorToast,
  });

  function retryText(id: string): void {
    if (findOutboxItem(id)) retryOutboxItem(id);
    else retryOnServer(id);
  }

  async function deleteText(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this text?',
      message: 'It will be removed from the conversation.',
      confirmLabel: 'Delete text',
      destructive: true,
    });
    if (!isConfirmed) return;
    if (findOutboxItem(id)) removeOutboxItems(services, [id]);
    else deleteOnServer(id);
  }

  return { retryText, deleteText };
}
