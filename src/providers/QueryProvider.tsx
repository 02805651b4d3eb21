import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '@/src/api/query-client';
import { useConnectionStore } from '@/src/stores/connection-store';

// The default check polls a third-party host. The socket reports whether our server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected, type }) => {
        const isNetworkAvailable = isConnected !== false;
        useConnectionStore.setState({ isNetworkAvailable, networkType: type });
        onlineManager.setOnline(isNetworkAvailable);
      }),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS reports "inactive" while the app is still visible, as under a permission prompt.
      focusManager.setFocused(appState !== 'background');
      // iOS does not report a network change that happened in the background.
      if (appState === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
