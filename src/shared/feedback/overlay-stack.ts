import { useEffect, useId } from 'react';
import { create } from 'zustand';

// A native modal covers every view outside it. Dialogs and toasts therefore render in the topmost
// sheet, or at the root when there is none.
const useSheetStackStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function useHasOpenSheet(): boolean {
  return useSheetStackStore((state) => state.sheetIds.length > 0);
}

/** Keeps the calling sheet on the stack while it is mounted, and returns whether it is topmost. */
export function useSheetStackEntry(): boolean {
  const sheetId = useId();
  useEffect(() => {
    useSheetStackStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStackStore.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);
  return useSheetStackStore((state) => state.sheetIds.at(-1) === sheetId);
}
