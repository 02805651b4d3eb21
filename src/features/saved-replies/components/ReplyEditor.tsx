import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { SavedReply, SavedReplyInput } from '@/src/api/saved-replies';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';

import { useReplyActions } from '../hooks/useReplyActions';
import { replySchema } from '../lib/reply-form';
import { ReplyBodyField } from './ReplyBodyField';
import { ReplyPreview } from './ReplyPreview';

interface ReplyEditorProps {
  /** Undefined while creating. */
  reply: SavedReply | undefined;
  initialValues: SavedReplyInput;
}

export function ReplyEditor({ reply, initialValues }: ReplyEditorProps): ReactElement {
  const form = useForm<SavedReplyInput>({
    resolver: yupResolver(replySchema),
    defaultValues: { title: initialValues.title, body: initialValues.body },
  });
  const { control } = form;
  const template = useWatch({ control, name: 'body' });
  const { submitForm, isSaving, confirmDeletion, isDeleting } = useReplyActions(form, reply?.id);

  return (
    <Screen
      title={reply ? 'Edit saved reply' : 'New saved reply'}
      footer={
        <FormFooter
          control={control}
          label="Save reply"
          loading={isSaving}
          disabled={isDeleting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="On my way"
        hint="Only your team sees the title."
        enterKeyHint="done"
      />
      <ReplyBodyField control={control} />
      <ReplyPreview template={template} />
      {reply && (
        <Button
          label="Delete reply"
          variant="destructiveTonal"
          icon="trash-can-outline"
          loading={isDeleting}
          disabled={isSaving}
          onPress={() => confirmDeletion(reply)}
        />
      )}
    </Screen>
  );
}
