import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { updateCachedMember } from '@/src/api/members';
import { restartQuery } from '@/src/api/query-updates';
import { SESSION_QUERY_KEY } from '@/src/api/session';
import { MAX_RECONNECTION_DELAY_MS, type EventSocket } from '@/src/api/socket';
import { useConnectionStore } from '@/src/stores/connection-store';

/** Connects `socket` and applies its events to the query cache. Returns the cleanup function. */
export function maintainConnection(socket: EventSocket, queryClient: QueryClient): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Disconnecting first cancels the pending backoff delay. */
  function reconnectNow(): void {
    if (!socket.connected) socket.disconnect().connect();
  }

  socket.on('connect', () => {
    useConnectionStore.setState({ isSocketFailing: false, hasSocketConnected: true });
    void restartQuery(queryClient);
  });

  // socket.io does not reconnect by itself after the server closes or refuses a connection.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', () => {
    useConnectionStore.setState({ isSocketFailing: true });
    if (socket.active) return;
    // If the token was revoked, this request gets a 401, which signs out.
    void queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY });
    clearTimeout(retryTimer);
    retryTimer = setTimeout(reconnectNow, MAX_RECONNECTION_DELAY_MS);
  });

  socket.on('resync', () => restartQuery(queryClient));
  socket.on('member.updated', (member) => updateCachedMember(queryClient, member));
  socket.on('resource.changed', ({ resource }) => restartQuery(queryClient, [resource]));

  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && reconnectNow());
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && reconnectNow());
  // A connection over the previous network is dead, but seems open until its ping times out.
  const unsubscribeNetwork = useConnectionStore.subscribe((state, previousState) => {
    const hasNetworkChanged = state.networkType !== previousState.networkType;
    if (hasNetworkChanged && state.isNetworkAvailable && socket.connected) {
      socket.disconnect().connect();
    }
  });
  socket.connect();

  return () => {
    unsubscribeFocus();
    unsubscribeOnline();
    unsubscribeNetwork();
    clearTimeout(retryTimer);
    socket.off().disconnect();
    useConnectionStore.setState({ isSocketFailing: false, hasSocketConnected: false });
  };
}
