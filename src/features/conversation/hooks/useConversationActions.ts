import { useMutation, useQueryClient } from '@tanstack/react-query';

import { optOutConversation, updateCachedConversation } from '@/src/api/conversations';
import { getErrorMessage } from '@/src/api/errors';
import { usePlaceCall } from '@/src/features/live-call/hooks/usePlaceCall';
import { useToast } from '@/src/shared/feedback/ToastProvider';

export interface ConversationActions {
  /** Calls `to` from the conversation's business number. */
  placeCall: (to: string) => void;
  optOut: () => void;
}

export function useConversationActions(
  conversationId: string,
  numberId: string,
): ConversationActions {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showError = (error: Error): void => showToast(getErrorMessage(error), { tone: 'error' });
  const { mutate: placeCall } = usePlaceCall();
  const { mutate: optOut } = useMutation({
    mutationFn: () => optOutConversation(conversationId),
    onSuccess: (conversation) => updateCachedConversation(queryClient, conversation),
    onError: showError,
  });

  return {
    placeCall: (to) => placeCall({ numberId, to }, { onError: showError }),
    optOut: () => optOut(),
  };
}
