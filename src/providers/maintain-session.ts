import type { QueryClient } from '@tanstack/react-query';

import { SESSION_QUERY_KEY } from '@/src/api/session';
import type { Session } from '@/src/api/types';
import { deleteUserData } from '@/src/data/business-storage';
import { createOfflineCache } from '@/src/data/offline-cache';
import { closeUserStorage, openUserStorage } from '@/src/data/user-storage';
import type { Services } from '@/src/services';
import { setSessionToken, useSessionStore } from '@/src/stores/session-store';

/**
 * Restores the stored token with its cached data, and discards both, with any notifications, when
 * the token is cleared. A removed member also loses their drafts and queues. Returns the cleanup
 * function.
 */
export function maintainSession(
  { tokenStorage, photoStorage, notifications }: Services,
  queryClient: QueryClient,
): () => void {
  const offlineCache = createOfflineCache(queryClient);

  async function restoreCachedData(): Promise<void> {
    await offlineCache.restoreQueries();
    const session = queryClient.getQueryData<Session>(SESSION_QUERY_KEY);
    if (session) await openUserStorage(session.userId);
  }

  async function restoreSession(): Promise<void> {
    // Android cannot decrypt a token restored from another phone's backup.
    const token = await tokenStorage.getToken().catch(() => null);
    if (token) await restoreCachedData().catch(() => queryClient.resetQueries());
    else void offlineCache.deleteQueries();
    setSessionToken(token);
  }

  function discardRemovedMemberData(): void {
    const session = queryClient.getQueryData<Session>(SESSION_QUERY_KEY);
    if (!session) return;
    useSessionStore.setState({ removal: { businessName: session.business?.name } });
    void deleteUserData(session.userId, photoStorage);
  }

  const unsubscribe = useSessionStore.subscribe(({ token, removal }, { token: previousToken }) => {
    if (token && !previousToken) offlineCache.startSaving();
    if (previousToken && !token) {
      offlineCache.stopSaving();
      if (removal) discardRemovedMemberData();
      queryClient.clear();
      closeUserStorage();
      void offlineCache.deleteQueries();
      void tokenStorage.deleteToken();
      void notifications.dismissAllNotifications();
    }
  });
  // The token is already set when the root layout remounts, as after a crash screen.
  if (useSessionStore.getState().token) offlineCache.startSaving();
  else void restoreSession();

  return () => {
    unsubscribe();
    offlineCache.stopSaving();
  };
}
