import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';

import { FormFooter } from '@/src/shared/forms/FormFooter';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';

import type { EditorActions } from '../hooks/useEditorActions';

interface EditorScreenProps<Values extends FieldValues> {
  /** Completes the title and button labels: "ring group" gives "Save ring group". */
  noun: string;
  /** Undefined while creating. */
  row: { id: string; name: string } | undefined;
  control: Control<Values>;
  actions: EditorActions;
  children: ReactNode;
}

export function EditorScreen<Values extends FieldValues>({
  noun,
  row,
  control,
  actions,
  children,
}: EditorScreenProps<Values>) {
  return (
    <Screen
      title={row?.name ?? `New ${noun}`}
      footer={
        <FormFooter
          control={control}
          label={`Save ${noun}`}
          loading={actions.isSaving}
          disabled={actions.isDeleting}
          onPress={actions.submitForm}
        />
      }
    >
      {children}
      {row && (
        <Button
          label={`Delete ${noun}`}
          variant="destructiveTonal"
          icon="trash-can-outline"
          loading={actions.isDeleting}
          disabled={actions.isSaving}
          onPress={() => actions.confirmDeletion(row)}
        />
      )}
    </Screen>
  );
}
