import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from '@/src/api/errors';

import { playErrorHaptic } from './haptics';

/**
 * Sets each field error of `error` on the form field with the same path. Any other error is set
 * on `formState.errors.root`, which the next submission clears.
 */
export function applyServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  playErrorHaptic();
  const details =
    error instanceof ApiError ? error.details : [{ attr: null, detail: getErrorMessage(error) }];

  // Reversed so that the first error for a field is the one that remains.
  for (const { attr, detail } of [...details].reverse()) {
    const isFormField = attr !== null && get(form.getValues(), attr) !== undefined;
    form.setError(isFormField ? (attr as Path<Values>) : 'root', {
      type: 'server',
      message: detail,
    });
  }
}
