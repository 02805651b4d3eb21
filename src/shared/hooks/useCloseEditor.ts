import { useToast } from '@/src/shared/feedback/ToastProvider';
import { navigateBack } from '@/src/shared/layout/StackHeader';

import { useRunWhenFocused } from './useRunWhenFocused';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * Guards the screen's unsaved changes while `isDirty`. Returns a function that shows `message` and
 * goes back without asking.
 */
export function useCloseEditor(isDirty: boolean): (message: string) => void {
  const runWhenFocused = useRunWhenFocused();
  const showToast = useToast();
  const { allowNavigation } = useUnsavedChangesGuard(isDirty);

  return (message) => {
    allowNavigation();
    runWhenFocused(navigateBack);
    showToast(message);
  };
}
