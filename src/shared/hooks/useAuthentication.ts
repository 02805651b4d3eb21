import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { revokeSession } from '@/src/api/session';
import type { Session } from '@/src/api/types';
import { useServices } from '@/src/services';
import { setSessionToken } from '@/src/stores/session-store';

import { useSetSession } from './useSession';

/** Returns a function that stores the token. The route guards then leave the sign-in screens. */
export function useSignIn(): (credentials: { token: string; session: Session }) => Promise<void> {
  const { tokenStorage } = useServices();
  const setSession = useSetSession();
  return async ({ token, session }) => {
    await tokenStorage.setToken(token);
    setSession(session);
    setSessionToken(token);
  };
}

/** Revokes the token, and signs out on this device even if the server cannot be reached. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: revokeSession, onSettled: () => setSessionToken(null) });
}
