import { useMutation, useQueryClient } from '@tanstack/react-query';

import { optOutConversation, updateCachedConversation } from '@/src/api/conversations';
import { usePlaceCall } from '@/src/features/live-call/hooks/usePlaceCall';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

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
  const showErrorToast = useErrorToast();
  const { mutate: placeCall } = usePlaceCall();
  const { mutate: optOut } = useMutation({
    mutationFn: () => optOutConversation(conversationId),
    onSuccess: (conversation) => updateCachedConversation(queryClient, conversation),
    onError: showErrorToast,
  });

  return {
    placeCall: (to) => placeCall({ numberId, to }, { onError: showErrorToast }),
    optOut: () => optOut(),
  };
}
