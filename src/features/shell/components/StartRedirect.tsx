import { Redirect } from 'expo-router';
import { use, useEffect, type ReactElement } from 'react';

import { SessionContext } from '@/src/shared/hooks/useSession';
import { setLandingRoute, useSessionStore } from '@/src/stores/session-store';

/** Redirects to the first screen that the session allows. */
export function StartRedirect(): ReactElement {
  const session = use(SessionContext);
  const landingRoute = useSessionStore((state) => state.landingRoute);

  useEffect(() => () => setLandingRoute(null), []);

  if (!session) return <Redirect href="/sign-in" />;
  if (!session.member) return <Redirect href="/onboarding" />;
  return landingRoute ? <Redirect href={landingRoute} withAnchor /> : <Redirect href="/calls" />;
}
