import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallLeg } from '@/src/api/calls';
import { getErrorMessage } from '@/src/api/errors';
import { useToast } from '@/src/shared/feedback/ToastProvider';

import { applyLegUpdate } from '../lib/live-call-store';

/** Stores the leg that `sendRequest` returns, or shows its error in a toast. */
export function useLegMutation(
  sendRequest: () => Promise<CallLeg>,
): UseMutationResult<CallLeg, Error, void> {
  const showToast = useToast();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: applyLegUpdate,
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });
}
