import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { getSession, SESSION_QUERY_KEY } from '@/src/api/session';
import { useServices } from '@/src/services';
import { SessionContext } from '@/src/shared/hooks/useSession';
import { setSessionToken, useSessionStore } from '@/src/stores/session-store';

import { StartupScreen } from './StartupScreen';

/** Restores the stored token, and renders `children` once the session is loaded or absent. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const { tokenStorage } = useServices();
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);
  const sessionQuery = useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: getSession,
    enabled: Boolean(token),
  });

  useEffect(() => {
    // Android cannot decrypt a token restored from another phone's backup.
    tokenStorage.getToken().then(setSessionToken, () => setSessionToken(null));
  }, [tokenStorage]);

  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (previousState.token && !state.token) {
          queryClient.clear();
          void tokenStorage.deleteToken();
        }
      }),
    [queryClient, tokenStorage],
  );

  if (token === undefined) return null;
  const session = token ? sessionQuery.data : null;
  if (session === undefined) return <StartupScreen sessionQuery={sessionQuery} />;
  return <SessionContext value={session}>{children}</SessionContext>;
}
