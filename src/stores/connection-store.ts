import { create } from 'zustand';

interface ConnectionState {
  isNetworkAvailable: boolean;
  /** True from a failed socket connection attempt until the next successful one. */
  isSocketFailing: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isNetworkAvailable: true,
  isSocketFailing: false,
}));

export function useIsConnected(): boolean {
  return useConnectionStore((state) => state.isNetworkAvailable && !state.isSocketFailing);
}
