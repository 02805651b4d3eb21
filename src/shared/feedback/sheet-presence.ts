import { createContext, use, useEffect, useState } from 'react';

import { motion } from '@/src/theme';

interface SheetPresence {
  isOpen: boolean;
  /** Stays true through the exit animation. */
  isMounted: boolean;
  setHasChildSheet: (hasChildSheet: boolean) => void;
}

export const ParentSheetContext = createContext<SheetPresence | null>(null);

/**
 * A sheet closes with its parent, and the parent unmounts after it. On iOS, a modal that unmounts
 * while it presents another stays on the screen, empty, and blocks every touch.
 */
export function useSheetPresence(shouldOpen: boolean): SheetPresence {
  const parent = use(ParentSheetContext);
  const registerWithParent = parent?.setHasChildSheet;
  const isOpen = shouldOpen && (parent?.isOpen ?? true);
  const [isMounted, setIsMounted] = useState(isOpen);
  const [hasChildSheet, setHasChildSheet] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted || !registerWithParent) return;
    registerWithParent(true);
    return () => registerWithParent(false);
  }, [isMounted, registerWithParent]);

  useEffect(() => {
    if (!isMounted || isOpen || hasChildSheet) return;
    const exitTimer = setTimeout(() => setIsMounted(false), motion.normal);
    return () => clearTimeout(exitTimer);
  }, [isMounted, isOpen, hasChildSheet]);

  return { isOpen, isMounted, setHasChildSheet };
}
