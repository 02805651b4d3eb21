import { router } from 'expo-router';

import { useCallingNumbers } from '@/src/shared/hooks/useCallingNumbers';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

import { useGetOrCreateConversation } from './useGetOrCreateConversation';

interface ConversationTarget {
  to: string;
  numberId?: string;
}

/** Without `numberId`, a member who has several business numbers chooses one on New message. */
export function useOpenConversation(): (target: ConversationTarget) => void {
  const showErrorToast = useErrorToast();
  const { numbers } = useCallingNumbers();
  const { mutate } = useGetOrCreateConversation();
  const onlyNumberId = numbers?.length === 1 ? numbers[0]?.id : undefined;

  return ({ to, numberId = onlyNumberId }) => {
    if (!numberId) return router.navigate({ pathname: '/conversations/new', params: { to } });
    mutate(
      { numberId, to },
      {
        onSuccess: ({ id }) => router.navigate(`/conversations/${id}`),
        onError: showErrorToast,
      },
    );
  };
}
