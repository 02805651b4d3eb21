import { useMutation, useQueryClient } from '@tanstack/react-query';

import { BLOCKED_NUMBERS_QUERY_KEY, blockNumbers, unblockNumbers } from '@/src/api/blocked-numbers';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

import { useBlockingOffNotice } from './useBlockingOffNotice';

interface SpamTarget {
  /** Starts the confirmation's message, where a phone number does not wrap. */
  name: string;
  remotes: string[];
}

export interface SpamActions {
  markSpam: (target: SpamTarget) => Promise<void>;
  unblockRemotes: (target: SpamTarget) => Promise<void>;
}

export function useSpamActions(): SpamActions {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const blockingOffNotice = useBlockingOffNotice();
  const { mutate } = useMutation({
    mutationFn: ({ remotes, isBlocked }: { remotes: string[]; isBlocked: boolean }) =>
      isBlocked ? blockNumbers(remotes) : unblockNumbers(remotes),
    onSuccess: (_, { isBlocked }) => {
      showToast(isBlocked ? 'Marked as spam' : 'Unblocked');
      return queryClient.invalidateQueries({ queryKey: BLOCKED_NUMBERS_QUERY_KEY });
    },
    onError: showErrorToast,
  });

  async function markSpam({ name, remotes }: SpamTarget): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Mark as spam?',
      message: blockingOffNotice
        ? `${name} joins your blocked list, but spam blocking is off. ${blockingOffNotice}`
        : `${name} won’t ring anyone on your team, and their texts go to Spam. You can unblock them at any time.`,
      confirmLabel: 'Yes, mark spam',
      destructive: true,
    });
    if (isConfirmed) mutate({ remotes, isBlocked: true });
  }

  async function unblockRemotes({ name, remotes }: SpamTarget): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Unblock them?',
      message: `${name} can ring your team again, and their texts go to your inbox.`,
      confirmLabel: 'Yes, unblock',
    });
    if (isConfirmed) mutate({ remotes, isBlocked: false });
  }

  return { markSpam, unblockRemotes };
}
