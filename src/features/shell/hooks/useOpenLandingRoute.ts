import { router } from 'expo-router';
import { useEffect } from 'react';

import { setLandingRoute, useSessionStore } from '@/src/stores/session-store';

/**
 * Pushes the pending landing route once the tabs have mounted. A redirect with `withAnchor` would
 * also insert the first route of every nested stack beneath it.
 */
export function useOpenLandingRoute(): void {
  useEffect(() => {
    const { landingRoute } = useSessionStore.getState();
    if (!landingRoute) return;
    setLandingRoute(null);
    router.push(landingRoute);
  }, []);
}
