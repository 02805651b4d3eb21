import { useEffect } from 'react';

import { revokePendingTokens } from '@/src/data/token-revocation';
import { useServices } from '@/src/services';
import { useIsAppActive } from '@/src/shared/hooks/useIsAppActive';
import { useIsConnected } from '@/src/stores/connection-store';
import { useSessionStore } from '@/src/stores/session-store';

/** Retries the revocations of offline sign-outs at start, on foreground and on reconnect. */
export function useTokenRevocation(): void {
  const { tokenStorage } = useServices();
  // Restoring the session can itself leave a token to revoke.
  const isSessionRestored = useSessionStore((state) => state.token !== undefined);
  const isAppActive = useIsAppActive();
  const isConnected = useIsConnected();

  useEffect(() => {
    if (isSessionRestored && isAppActive && isConnected) void revokePendingTokens(tokenStorage);
  }, [isSessionRestored, isAppActive, isConnected, tokenStorage]);
}
