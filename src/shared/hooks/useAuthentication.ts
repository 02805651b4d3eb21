import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { revokeSession, SESSION_QUERY_KEY } from '@/src/api/session';
import type { Session } from '@/src/api/types';
import { deleteUserData, openBusinessStorage } from '@/src/data/business-storage';
import { deferRevocation } from '@/src/data/token-revocation';
import { useServices } from '@/src/services';
import { setSessionToken, useSessionStore } from '@/src/stores/session-store';

import { useSetSession } from './useSession';

/** Returns a function that stores the token. The route guards then leave the sign-in screens. */
export function useSignIn(): (credentials: { token: string; session: Session }) => Promise<void> {
  const { tokenStorage, photoStorage } = useServices();
  const setSession = useSetSession();
  return async ({ token, session }) => {
    await openBusinessStorage(session, photoStorage);
    await tokenStorage.setToken(token);
    setSession(session);
    setSessionToken(token);
  };
}

/**
 * Signs out on this device and revokes the token, later if the server cannot be reached. Unlike an
 * expired token, it also deletes the user's drafts, unsent texts and their photos.
 */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    // Read before the request, whose 401 response would clear the session.
    onMutate: () => queryClient.getQueryData<Session>(SESSION_QUERY_KEY)?.userId,
    mutationFn: revokeSession,
    onError: async () => {
      const { token } = useSessionStore.getState();
      if (token) await deferRevocation(services, token);
    },
    onSettled: async (_data, _error, _variables, userId) => {
      setSessionToken(null);
      if (userId) await deleteUserData(userId, services.photoStorage);
    },
  });
}
