import { useQueryClient } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { createContext, use } from 'react';

import { SESSION_QUERY_KEY } from '@/src/api/session';
import type { Business, Member, Session } from '@/src/api/types';
import { setLandingRoute } from '@/src/stores/session-store';

/** The loaded session, or null when signed out. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called in a signed-in route.');
  return session;
}

export function useCurrentMember(): Member {
  const { member } = useSession();
  if (!member) throw new Error('useCurrentMember must be called in an (app) route.');
  return member;
}

export function useBusiness(): Business {
  const { business } = useSession();
  if (!business) throw new Error('useBusiness must be called in an (app) route.');
  return business;
}

export function useIsOwner(): boolean {
  return useCurrentMember().role === 'owner';
}

/**
 * Returns a function that replaces the session. If that moves the user from onboarding into the
 * app, `landingRoute` opens over the tabs.
 */
export function useSetSession(): (session: Session, landingRoute?: Href) => void {
  const queryClient = useQueryClient();
  return (session, landingRoute) => {
    setLandingRoute(landingRoute ?? null);
    queryClient.setQueryData(SESSION_QUERY_KEY, session);
  };
}
