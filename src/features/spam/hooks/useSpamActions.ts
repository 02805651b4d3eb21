import { useMutation, useQueryClient } from '@tanstack/react-query';

import { BLOCKED_NUMBERS_QUERY_KEY, blockNumbers, unblockNumbers } from '@/src/api/blocked-numbers';
import { useCallSettings } from '@/src/features/settings/hooks/useCallSettings';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

interface SpamTarget {
  /** The name that the confirmation shows. */
  name: string;
  remotes: string[];
}

export interface SpamActions {
  markSpam: (target: SpamTarget) => Promise<void>;
  unblockRemotes: (target: SpamTarget) => Promise<void>;
}

const MARK_MESSAGE =
  'Their calls won’t ring anyone on your team, and their texts go to Spam. You can unblock them at any time.';
const MARK_MESSAGE_WITH_BLOCKING_OFF =
  'Spam blocking is off, so their calls and texts still come through until the owner turns it on in Settings.';

export function useSpamActions(): SpamActions {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isBlockingOff = useCallSettings().data?.spamBlocking === false;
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
      title: `Mark ${name} as spam?`,
      message: isBlockingOff ? MARK_MESSAGE_WITH_BLOCKING_OFF : MARK_MESSAGE,
      confirmLabel: 'Yes, mark spam',
      destructive: true,
    });
    if (isConfirmed) mutate({ remotes, isBlocked: true });
  }

  async function unblockRemotes({ name, remotes }: SpamTarget): Promise<void> {
    const isConfirmed = await confirm({
      title: `Unblock ${name}?`,
      message: 'Their calls will ring your team, and their texts go to your inbox.',
      confirmLabel: 'Yes, unblock',
    });
    if (isConfirmed) mutate({ remotes, isBlocked: false });
  }

  return { markSpam, unblockRemotes };
}
