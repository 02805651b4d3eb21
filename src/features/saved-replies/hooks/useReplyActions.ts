import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFormState, type UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/src/api/errors';
import {
  createSavedReply,
  deleteSavedReply,
  SAVED_REPLIES_QUERY_KEY,
  updateSavedReply,
  type SavedReply,
  type SavedReplyInput,
} from '@/src/api/saved-replies';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { applyServerErrors } from '@/src/shared/lib/server-errors';

interface ReplyActions {
  submitForm: () => void;
  isSaving: boolean;
  confirmDeletion: (reply: SavedReply) => Promise<void>;
  isDeleting: boolean;
}

/** `replyId` is undefined while creating. */
export function useReplyActions(
  form: UseFormReturn<SavedReplyInput>,
  replyId: string | undefined,
): ReplyActions {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const { isDirty } = useFormState({ control: form.control });
  const { allowNavigation } = useUnsavedChangesGuard(isDirty);

  function invalidateReplies(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: SAVED_REPLIES_QUERY_KEY });
  }

  function closeEditor(message: string): void {
    allowNavigation();
    navigateBack();
    showToast(message);
  }

  const saving = useMutation({
    mutationFn: (values: SavedReplyInput) =>
      replyId ? updateSavedReply(replyId, values) : createSavedReply(values),
    onSuccess: invalidateReplies,
    onError: (error) => applyServerErrors(form, error),
  });

  const deletion = useMutation({
    mutationFn: (reply: SavedReply) => deleteSavedReply(reply.id),
    onSuccess: invalidateReplies,
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });

  function saveValues(values: SavedReplyInput): void {
    saving.mutate(values, { onSuccess: () => closeEditor('Reply saved') });
  }

  async function confirmDeletion(reply: SavedReply): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${reply.title}”?`,
      message: 'It will be deleted for your whole team.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(reply, { onSuccess: () => closeEditor('Reply deleted') });
  }

  return {
    submitForm: () => void form.handleSubmit(saveValues, playErrorHaptic)(),
    isSaving: saving.isPending,
    confirmDeletion,
    isDeleting: deletion.isPending,
  };
}
