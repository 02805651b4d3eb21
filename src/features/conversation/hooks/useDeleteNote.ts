import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteNote } from '@/src/api/timeline';
import { useServices } from '@/src/services';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

import { findOutboxItem, removeOutboxItems } from '../lib/outbox-store';
import { patchTimelines } from '../lib/timeline-cache';

/** The returned function asks first, and takes the id of an outbox note or of a saved one. */
export function useDeleteNote(conversationId: string): (id: string) => Promise<void> {
  const queryClient = useQueryClient();
  const services = useServices();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const { mutate: deleteOnServer } = useMutation({
    mutationFn: (id: string) => deleteNote(conversationId, id),
    onSuccess: (_, removedId) => patchTimelines(queryClient, conversationId, { removedId }),
    onError: showErrorToast,
  });

  return async (id) => {
    const isConfirmed = await confirm({
      title: 'Delete this note?',
      message: 'It will be removed for everyone on your team.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    if (findOutboxItem(id)) removeOutboxItems(services, [id]);
    else deleteOnServer(id);
  };
}
