import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';

import type { EditorActions, Row } from '@/src/shared/hooks/useEditorActions';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';

import { FormFooter } from './FormFooter';

interface EditorScreenProps<Values extends FieldValues> {
  /** Completes the title and button labels: "ring group" gives "Save ring group". */
  noun: string;
  /** Defaults to the row's name, or "New" and the noun. */
  title?: string;
  /** Undefined while creating. */
  row: Row | undefined;
  control: Control<Values>;
  actions: EditorActions;
  children: ReactNode;
}

export function EditorScreen<Values extends FieldValues>({
  noun,
  title,
  row,
  control,
  actions,
  children,
}: EditorScreenProps<Values>) {
  return (
    <Screen
      title={title ?? row?.name ?? `New ${noun}`}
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
