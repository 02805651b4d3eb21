import { useMutation } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { applyServerErrors } from '@/src/shared/lib/server-errors';

export interface FormSubmission {
  submitForm: () => void;
  isSaving: boolean;
}

/**
 * Validates `form`, passes its values to `saveValues`, and shows a failure in the form. `onSaved`
 * is skipped once the component has unmounted.
 */
export function useSubmitForm<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<Result>,
  onSaved: (result: Result) => void,
): FormSubmission {
  const mutation = useMutation({
    mutationFn: saveValues,
    onError: (error) => applyServerErrors(form, error),
  });

  function startSaving(values: Values): void {
    mutation.mutate(values, { onSuccess: (result) => onSaved(result) });
  }

  return {
    submitForm: () => void form.handleSubmit(startSaving, playErrorHaptic)(),
    isSaving: mutation.isPending,
  };
}
