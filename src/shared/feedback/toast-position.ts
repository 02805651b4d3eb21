import { useEffect } from 'react';
import { create } from 'zustand';

import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';

export const useToastPosition = create<{ isAtTop: boolean }>(() => ({ isAtTop: false }));

/** Moves toasts to the top while the calling screen, whose lower half holds controls, is focused. */
export function useToastsAtTop(): void {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (!isFocused) return;
    useToastPosition.setState({ isAtTop: true });
    return () => useToastPosition.setState({ isAtTop: false });
  }, [isFocused]);
}
