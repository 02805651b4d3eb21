import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { FormFooter } from '@/src/shared/forms/FormFooter';
import { useCloseEditor } from '@/src/shared/hooks/useCloseEditor';
import { useSubmitForm } from '@/src/shared/hooks/useSubmitForm';
import { Screen } from '@/src/shared/layout/Screen';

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
  const { isDirty } = useFormState({ control: form.control });
  const closeEditor = useCloseEditor(isDirty);
  const { submitForm, isSaving } = useSubmitForm(form, onSave, () => closeEditor('Changes saved'));

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        footer={
          <FormFooter
            control={form.control}
            label={submitLabel}
            loading={isSaving}
            onPress={submitForm}
          />
        }
      >
        {children}
      </Screen>
    </FormProvider>
  );
}
