import { useMutation, useQueryClient } from '@tanstack/react-query';

import { retryMessage } from '@/src/api/timeline';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

import { findOutboxItem, retryOutboxItem } from '../lib/outbox-store';
import { patchTimelines } from '../lib/timeline-cache';

/** The returned function takes the id of an outbox text or of a text that failed on the server. */
export function useRetryText(conversationId: string): (id: string) => void {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  const { mutate: retryOnServer } = useMutation({
    mutationFn: (id: string) => retryMessage(conversationId, id),
    onSuccess: (entry, removedId) => {
      patchTimelines(queryClient, conversationId, { removedId });
      patchTimelines(queryClient, conversationId, { entry });
    },
    onError: showErrorToast,
  });
  return (id) => {
    if (findOutboxItem(id)) retryOutboxItem(id);
    else retryOnServer(id);
  };
}
