import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useToast } from '@/src/shared/feedback/ToastProvider';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { applyServerErrors } from '@/src/shared/lib/server-errors';

interface SettingsFormProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  onSave: (values: Values) => Promise<void>;
  children: ReactNode;
}

/** A screen that saves `form` and goes back. Until then, leaving asks about unsaved edits. */
export function SettingsForm<Values extends FieldValues>({
  title,
  submitLabel,
  form,
  onSave,
  children,
}: SettingsFormProps<Values>): ReactElement {
  const showToast = useToast();
  const { isDirty } = useFormState({ control: form.control });
  const { allowNavigation } = useUnsavedChangesGuard(isDirty);
  const mutation = useMutation({
    mutationFn: onSave,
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

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        footer={
          <FormFooter
            control={form.control}
            label={submitLabel}
            loading={mutation.isPending}
            onPress={() => void form.handleSubmit(startSaving, playErrorHaptic)()}
          />
        }
      >
        {children}
      </Screen>
    </FormProvider>
  );
}
