import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import {
  getOrCreateConversation,
  updateCachedConversation,
  type Conversation,
} from '@/src/api/conversations';
import type { Schemas } from '@/src/api/types';

export function useGetOrCreateConversation(): UseMutationResult<
  Conversation,
  Error,
  Schemas['OpenConversationRequest']
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: getOrCreateConversation,
    onSuccess: (conversation) => updateCachedConversation(queryClient, conversation),
  });
}
