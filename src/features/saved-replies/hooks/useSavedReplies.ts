import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  listSavedReplies,
  SAVED_REPLIES_QUERY_KEY,
  type SavedReply,
} from '@/src/api/saved-replies';

export function useSavedReplies(): UseQueryResult<SavedReply[]> {
  return useQuery({ queryKey: SAVED_REPLIES_QUERY_KEY, queryFn: listSavedReplies });
}
