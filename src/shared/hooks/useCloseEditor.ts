import { useNavigation } from 'expo-router';

import { useToast } from '@/src/shared/feedback/ToastProvider';
import { navigateBack } from '@/src/shared/layout/StackHeader';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * Guards the screen's unsaved changes while `isDirty`. Returns a function that shows `message` and
 * goes back without asking.
 */
export function useCloseEditor(isDirty: boolean): (message: string) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  const { allowNavigation } = useUnsavedChangesGuard(isDirty);

  return (message) => {
    allowNavigation();
    // During a request the user may have left, or a call may have covered the editor.
    if (navigation.isFocused()) navigateBack();
    showToast(message);
  };
}
