import { useMutation, useQueryClient } from '@tanstack/react-query';

import { assignConversation, updateCachedConversation } from '@/src/api/conversations';
import type { Member } from '@/src/api/types';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { useCurrentMember } from '@/src/shared/hooks/useSession';

/** Returns a function that assigns the conversation, or unassigns it when given null. */
export function useAssignConversation(conversationId: string): (assignee: Member | null) => void {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const currentMemberId = useCurrentMember().id;
  const { mutate } = useMutation({
    mutationFn: (assignee: Member | null) =>
      assignConversation(conversationId, assignee?.id ?? null),
    onSuccess: (conversation, assignee) => {
      updateCachedConversation(queryClient, conversation);
      if (!assignee) return showToast('Unassigned');
      showToast(`Assigned to ${assignee.id === currentMemberId ? 'you' : assignee.displayName}`);
    },
    onError: showErrorToast,
  });
  return mutate;
}
