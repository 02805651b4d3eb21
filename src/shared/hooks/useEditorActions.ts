import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/src/api/errors';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { applyServerErrors } from '@/src/shared/lib/server-errors';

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

export interface EditorActions {
  submitForm: () => void;
  isSaving: boolean;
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
  const showToast = useToast();
  const { allowNavigation } = useUnsavedChangesGuard(isDirty);

  function closeEditor(message: string): void {
    allowNavigation();
    navigateBack();
    showToast(message);
  }

  const saving = useMutation({
    mutationFn: saveRow,
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: (error) => applyServerErrors(form, error),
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
        confirmLabel: 'OK',
        cancelLabel: null,
      });
    },
  });

  function saveValues(values: Values): void {
    // A callback given to `mutate` is skipped once the editor has unmounted.
    saving.mutate(values, {
      onSuccess: (row) => {
        onSaved?.(row);
        closeEditor(`${row.name} saved`);
      },
    });
  }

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
    submitForm: () => void form.handleSubmit(saveValues, playErrorHaptic)(),
    isSaving: saving.isPending,
    confirmDeletion: (row) => void confirmDeletion(row),
    isDeleting: deletion.isPending,
  };
}
