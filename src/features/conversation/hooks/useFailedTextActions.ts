import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/src/api/errors';
import { deleteMessage, retryMessage } from '@/src/api/timeline';
import { useServices } from '@/src/services';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useToast } from '@/src/shared/feedback/ToastProvider';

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
  const showToast = useToast();
  const onError = (error: Error): void => showToast(getErrorMessage(error), { tone: 'error' });

  const { mutate: retryOnServer } = useMutation({
    mutationFn: (id: string) => retryMessage(conversationId, id),
    onSuccess: (entry, removedId) => {
      patchTimelines(queryClient, conversationId, { removedId });
      patchTimelines(queryClient, conversationId, { entry });
    },
    onError,
  });
  const { mutate: deleteOnServer } = useMutation({
    mutationFn: (id: string) => deleteMessage(conversationId, id),
    onSuccess: (_, removedId) => patchTimelines(queryClient, conversationId, { removedId }),
    onError,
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
