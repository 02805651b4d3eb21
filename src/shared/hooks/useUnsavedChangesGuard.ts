import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm } from '@/src/shared/feedback/DialogProvider';

interface UnsavedChangesGuard {
  /** Turns the guard off. Call it after a successful save, before navigating. */
  allowNavigation: () => void;
}

/** Asks for confirmation before any navigation removes the screen while `isDirty` is true. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isNavigationAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isNavigationAllowed.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'They haven’t been saved yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    allowNavigation: () => {
      isNavigationAllowed.current = true;
    },
  };
}
