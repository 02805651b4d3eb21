import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { hasScheduledTexts, type Conversation } from '@/src/api/conversations';
import {
  getSchedule,
  getScheduleQueryKey,
  updateCachedSchedule,
  type Schedule,
} from '@/src/api/scheduled-texts';

/** Makes no request for a conversation that has no scheduled text. */
export function useScheduledTexts(conversation: Conversation): UseQueryResult<Schedule> {
  const queryClient = useQueryClient();
  const hasTexts = hasScheduledTexts(conversation);
  return useQuery({
    queryKey: getScheduleQueryKey(conversation.id),
    queryFn: async () => updateCachedSchedule(queryClient, await getSchedule(conversation.id)),
    enabled: ({ state }) => hasTexts || !!state.data?.texts.length,
  });
}
