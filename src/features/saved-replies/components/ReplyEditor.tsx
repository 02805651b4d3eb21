import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import {
  createSavedReply,
  deleteSavedReply,
  SAVED_REPLIES_QUERY_KEY,
  updateSavedReply,
  type SavedReply,
  type SavedReplyInput,
} from '@/src/api/saved-replies';
import { EditorScreen } from '@/src/shared/forms/EditorScreen';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useEditorActions, type Row } from '@/src/shared/hooks/useEditorActions';

import { replySchema } from '../lib/reply-form';
import { ReplyBodyField } from './ReplyBodyField';
import { ReplyPreview } from './ReplyPreview';

interface ReplyEditorProps {
  /** Undefined while creating. */
  reply: SavedReply | undefined;
  initialValues: SavedReplyInput;
}

function toRow({ id, title }: SavedReply): Row {
  return { id, name: `“${title}”` };
}

export function ReplyEditor({ reply, initialValues }: ReplyEditorProps): ReactElement {
  const form = useForm<SavedReplyInput>({
    resolver: yupResolver(replySchema),
    defaultValues: { title: initialValues.title, body: initialValues.body },
  });
  const { control } = form;
  const template = useWatch({ control, name: 'body' });
  const { isDirty } = useFormState({ control });
  const actions = useEditorActions({
    form,
    isDirty,
    queryKey: SAVED_REPLIES_QUERY_KEY,
    saveRow: async (values) =>
      toRow(await (reply ? updateSavedReply(reply.id, values) : createSavedReply(values))),
    deleteRow: deleteSavedReply,
    deletionWarning: 'It will be deleted for your whole team.',
  });

  return (
    <EditorScreen
      noun="reply"
      title={reply ? 'Edit saved reply' : 'New saved reply'}
      row={reply && toRow(reply)}
      control={control}
      actions={actions}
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
    </EditorScreen>
  );
}
