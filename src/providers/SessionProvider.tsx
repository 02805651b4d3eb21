import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { getSession, SESSION_QUERY_KEY } from '@/src/api/session';
import { openBusinessStorage } from '@/src/data/business-storage';
import { useServices } from '@/src/services';
import { SessionContext } from '@/src/shared/hooks/useSession';
import { useSessionStore } from '@/src/stores/session-store';

import { maintainSession } from './maintain-session';
import { StartupScreen } from './StartupScreen';
import { useTokenRevocation } from './useTokenRevocation';

/** Restores the stored token, and renders `children` once the session is loaded or absent. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);
  const sessionQuery = useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const loadedSession = await getSession();
      await openBusinessStorage(loadedSession, services.photoStorage, signal);
      return loadedSession;
    },
    enabled: Boolean(token),
  });

  useEffect(() => maintainSession(services, queryClient), [services, queryClient]);
  useTokenRevocation();

  if (token === undefined) return null;
  const session = token ? sessionQuery.data : null;
  if (session === undefined) return <StartupScreen sessionQuery={sessionQuery} />;
  return <SessionContext value={session}>{children}</SessionContext>;
}
