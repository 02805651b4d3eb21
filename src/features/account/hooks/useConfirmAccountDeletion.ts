import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { useSession } from '@/src/shared/hooks/useSession';

import { useDeleteAccount } from './useDeleteAccount';

interface AccountDeletion {
  confirmDeletion: () => Promise<void>;
  isDeleting: boolean;
}

/** Deletion behind a dialog, for a user who owns no business. */
export function useConfirmAccountDeletion(): AccountDeletion {
  const { email } = useSession();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const deletion = useDeleteAccount();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `This deletes ${email} from Deskbell and signs you out everywhere. It can’t be undone.`,
      confirmLabel: 'Yes, delete it',
      destructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onError: showErrorToast,
    });
  }

  return { confirmDeletion, isDeleting: deletion.isPending };
}
