import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  CHECKLIST_QUERY_KEY,
  getChecklist,
  setChecklistDismissed,
  type Checklist,
} from '@/src/api/checklist';
import { getErrorMessage } from '@/src/api/errors';
import { updateCachedBusiness } from '@/src/api/profiles';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useBusiness, useIsOwner } from '@/src/shared/hooks/useSession';

/** Reads only the session, so it costs no request. */
export function useIsChecklistOpen(): boolean {
  const { checklistState } = useBusiness();
  return useIsOwner() && checklistState === 'open';
}

/** Sends no request unless the checklist is open. */
export function useChecklist(): UseQueryResult<Checklist> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: CHECKLIST_QUERY_KEY,
    queryFn: async () => {
      const checklist = await getChecklist();
      // Only `completed` is final. Any other state could be older than a dismissal or its undo.
      if (checklist.state === 'completed') {
        updateCachedBusiness(queryClient, { checklistState: 'completed' });
      }
      return checklist;
    },
    enabled: useIsChecklistOpen(),
  });
}

/** The variable is true to dismiss the checklist, which shows a toast with Undo, or false to reopen it. */
export function useChecklistDismissal(): UseMutationResult<Checklist, Error, boolean> {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const mutation: UseMutationResult<Checklist, Error, boolean> = useMutation({
    mutationFn: setChecklistDismissed,
    onSuccess: (checklist) => {
      queryClient.setQueryData(CHECKLIST_QUERY_KEY, checklist);
      updateCachedBusiness(queryClient, { checklistState: checklist.state });
      if (checklist.state !== 'dismissed') return;
      showToast('Checklist hidden', {
        tone: 'info',
        action: { label: 'Undo', onPress: () => mutation.mutate(false) },
      });
    },
    onError: (error, isDismissed) =>
      showToast(getErrorMessage(error), {
        tone: 'error',
        action: { label: 'Retry', onPress: () => mutation.mutate(isDismissed) },
      }),
  });
  return mutation;
}
