import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/src/api/errors';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { playErrorHaptic } from '@/src/shared/lib/haptics';

import { useCloseEditor } from './useCloseEditor';
import { useSubmitForm, type FormSubmission } from './useSubmitForm';

export interface Row {
  id: string;
  name: string;
}

export interface EditorOptions<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  isDirty: boolean;
  /** The cached list that holds the edited row. */
  queryKey: QueryKey;
  saveRow: (values: Values) => Promise<Row>;
  deleteRow: (id: string) => Promise<void>;
  deletionWarning?: string;
  onSaved?: (row: Row) => void;
}

export interface EditorActions extends FormSubmission {
  confirmDeletion: (row: Row) => void;
  isDeleting: boolean;
}

/** Saving, deleting and leaving, for a screen that edits one row of a list. */
export function useEditorActions<Values extends FieldValues>({
  form,
  isDirty,
  queryKey,
  saveRow,
  deleteRow,
  deletionWarning = 'This can’t be undone.',
  onSaved,
}: EditorOptions<Values>): EditorActions {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const closeEditor = useCloseEditor(isDirty);

  async function saveValues(values: Values): Promise<Row> {
    const row = await saveRow(values);
    await queryClient.invalidateQueries({ queryKey });
    return row;
  }
  const submission = useSubmitForm(form, saveValues, (row) => {
    onSaved?.(row);
    closeEditor(`${row.name} saved`);
  });

  const deletion = useMutation({
    mutationFn: (row: Row) => deleteRow(row.id),
    onSuccess: (_result, row) => {
      closeEditor(`${row.name} deleted`);
      void queryClient.invalidateQueries({ queryKey });
    },
    onError: (error, row) => {
      playErrorHaptic();
      void confirm({
        title: `Can’t delete ${row.name}`,
        message: getErrorMessage(error),
        cancelLabel: null,
      });
    },
  });

  async function confirmDeletion(row: Row): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${row.name}?`,
      message: deletionWarning,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(row);
  }

  return {
    ...submission,
    confirmDeletion: (row) => void confirmDeletion(row),
    isDeleting: deletion.isPending,
  };
}
