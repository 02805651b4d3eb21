import { create } from 'zustand';

interface ConnectionState {
  isNetworkAvailable: boolean;
  /** NetInfo's name for the current network, such as "wifi" or "cellular". */
  networkType: string | null;
  /** True from a failed socket connection attempt until the next successful one. */
  isSocketFailing: boolean;
  /** True from the signed-in user's first socket connection on. */
  hasSocketConnected: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isNetworkAvailable: true,
  networkType: null,
  isSocketFailing: false,
  hasSocketConnected: false,
}));

export function useIsConnected(): boolean {
  return useConnectionStore((state) => state.isNetworkAvailable && !state.isSocketFailing);
}
