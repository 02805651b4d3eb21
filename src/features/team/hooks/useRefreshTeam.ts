import { useQueryClient } from '@tanstack/react-query';

import { MEMBERS_QUERY_KEY } from '@/src/api/members';
import { NUMBERS_QUERY_KEY } from '@/src/api/numbers';

/** Returns a function that refetches members and numbers, which both list the assignments. */
export function useRefreshTeam(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [MEMBERS_QUERY_KEY, NUMBERS_QUERY_KEY].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
}
