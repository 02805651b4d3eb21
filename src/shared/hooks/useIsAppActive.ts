import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether the app is in the foreground. `QueryProvider` feeds `focusManager` from `AppState`. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
