import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount } from '@/src/api/account';
import { deleteUserData } from '@/src/data/business-storage';
import { useServices } from '@/src/services';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useSession } from '@/src/shared/hooks/useSession';
import { setSessionToken } from '@/src/stores/session-store';

/** The mutation takes an owner's typed confirmation. On success it clears this phone's data. */
export function useDeleteAccount(): UseMutationResult<void, Error, string | undefined> {
  const { userId } = useSession();
  const { photoStorage } = useServices();
  const showToast = useToast();

  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      setSessionToken(null);
      showToast('Your account was deleted');
      await deleteUserData(userId, photoStorage);
    },
  });
}
