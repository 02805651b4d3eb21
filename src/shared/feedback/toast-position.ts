import { useEffect } from 'react';
import { create } from 'zustand';

import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';

import { useHasOpenSheet } from './overlay-stack';

type ToastPosition = 'top' | 'aboveControls' | 'bottom';

const usePositionStore = create(() => ({ isAtTop: false, isAtBottom: false }));

export function useToastPosition(): ToastPosition {
  const { isAtTop, isAtBottom } = usePositionStore();
  // A sheet occupies the bottom of the screen.
  if (useHasOpenSheet() || isAtTop) return 'top';
  return isAtBottom ? 'bottom' : 'aboveControls';
}

function useFlagWhileFocused(flag: 'isAtTop' | 'isAtBottom', isEnabled: boolean): void {
  const isSet = useIsScreenFocused() && isEnabled;
  useEffect(() => {
    if (!isSet) return;
    usePositionStore.setState({ [flag]: true });
    return () => usePositionStore.setState({ [flag]: false });
  }, [flag, isSet]);
}

/** Moves toasts to the top while the calling screen, whose lower half holds controls, is focused. */
export function useToastsAtTop(): void {
  useFlagWhileFocused('isAtTop', true);
}

/** Moves toasts to the bottom edge while the calling screen is focused and `isEnabled`. */
export function useToastsAtBottom(isEnabled: boolean): void {
  useFlagWhileFocused('isAtBottom', isEnabled);
}
