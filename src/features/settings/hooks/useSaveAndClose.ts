import { useMutation } from '@tanstack/react-query';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { applyServerErrors } from '@/src/shared/lib/server-errors';

/** Submits `form` with `saveValues` and goes back. Until then, leaving asks about unsaved edits. */
export function useSaveAndClose<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<void>,
): { submitForm: () => void; isSaving: boolean } {
  const showToast = useToast();
  const { isDirty } = useFormState({ control: form.control });
  const { allowNavigation } = useUnsavedChangesGuard(isDirty);
  const mutation = useMutation({
    mutationFn: saveValues,
    onError: (error) => applyServerErrors(form, error),
  });

  function closeScreen(): void {
    allowNavigation();
    navigateBack();
    showToast('Changes saved');
  }

  function startSaving(values: Values): void {
    // A callback given to `mutate` is skipped once the screen has unmounted.
    mutation.mutate(values, { onSuccess: closeScreen });
  }

  return {
    submitForm: () => void form.handleSubmit(startSaving, playErrorHaptic)(),
    isSaving: mutation.isPending,
  };
}
