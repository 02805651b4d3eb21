import { useQueryClient } from '@tanstack/react-query';

import { SESSION_QUERY_KEY } from '@/src/api/session';

/** A user without a business has no socket, so invitations arrive only through a refetch. */
export function useRefreshSession(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY });
}
