import { useMutation, useQueryClient } from '@tanstack/react-query';

import { setOwnStatus, updateCachedMember } from '@/src/api/members';

import { useErrorToast } from './useErrorToast';
import { useCurrentMember } from './useSession';

interface OwnStatus {
  /** The requested state while a change is pending, and the server's otherwise. */
  isOnline: boolean;
  toggleStatus: () => void;
}

export function useOwnStatus(): OwnStatus {
  const member = useCurrentMember();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const mutation = useMutation({
    mutationFn: setOwnStatus,
    // A shared scope sends rapid toggles in order, so the last one wins on the server.
    scope: { id: 'own-status' },
    onSuccess: (updatedMember) => updateCachedMember(queryClient, updatedMember),
    onError: showErrorToast,
  });

  const isOnline = (mutation.isPending ? mutation.variables : member.status) === 'online';
  return { isOnline, toggleStatus: () => mutation.mutate(isOnline ? 'offline' : 'online') };
}
