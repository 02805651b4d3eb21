import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { FieldError } from '@/src/shared/forms/Field';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';

import type { EditorActions } from '../hooks/useEditorActions';

interface EditorScreenProps {
  /** Completes the title and button labels: "ring group" gives "Save ring group". */
  noun: string;
  /** Undefined while creating. */
  row: { id: string; name: string } | undefined;
  errors: FieldErrors;
  actions: EditorActions;
  children: ReactNode;
}

export function EditorScreen({ noun, row, errors, actions, children }: EditorScreenProps) {
  // A field's own error may be scrolled out of view.
  const summary = Object.keys(errors).length > 0 ? 'Not saved. Fix the errors above.' : undefined;
  return (
    <Screen
      title={row?.name ?? `New ${noun}`}
      footer={
        <>
          <FieldError message={errors.root?.message ?? summary} />
          <Button
            label={`Save ${noun}`}
            loading={actions.isSaving}
            disabled={actions.isDeleting}
            onPress={actions.submitForm}
          />
        </>
      }
    >
      {children}
      {row && (
        <Button
          label={`Delete ${noun}`}
          variant="text"
          color="error"
          icon="trash-can-outline"
          loading={actions.isDeleting}
          disabled={actions.isSaving}
          onPress={() => actions.confirmDeletion(row)}
        />
      )}
    </Screen>
  );
}
