import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  deleteScheduledText,
  getScheduleQueryKey,
  sendScheduledText,
  updateCachedSchedule,
} from '@/src/api/scheduled-texts';
import { getTimelineQueryKey } from '@/src/api/timeline';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

export interface ScheduledTextActions {
  sendText: (textId: string) => void;
  /** Asks for confirmation first. */
  deleteText: (textId: string) => Promise<void>;
}

export function useScheduledTextActions(conversationId: string): ScheduledTextActions {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  function reportFailure(error: Error): void {
    showErrorToast(error);
    void queryClient.invalidateQueries({ queryKey: getScheduleQueryKey(conversationId) });
  }

  const sendMutation = useMutation({
    mutationFn: (textId: string) => sendScheduledText(conversationId, textId),
    async onSuccess(schedule) {
      // The scheduled bubble stays until the timeline has the entry that replaces it.
      await queryClient.invalidateQueries({ queryKey: getTimelineQueryKey(conversationId) });
      updateCachedSchedule(queryClient, schedule);
    },
    onError: reportFailure,
  });
  const deleteMutation = useMutation({
    mutationFn: (textId: string) => deleteScheduledText(conversationId, textId),
    onSuccess(schedule) {
      updateCachedSchedule(queryClient, schedule);
      showToast('Scheduled text deleted');
    },
    onError: reportFailure,
  });

  async function deleteText(textId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this scheduled text?',
      message: 'It won’t be sent, and your team won’t see it any more.',
      confirmLabel: 'Delete text',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(textId);
  }

  return { sendText: sendMutation.mutate, deleteText };
}
