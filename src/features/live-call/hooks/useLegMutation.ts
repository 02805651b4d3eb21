import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallLeg } from '@/src/api/calls';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

import { applyLegUpdate } from '../lib/live-call-store';

/** Stores the leg that `sendRequest` returns, or shows its error in a toast. */
export function useLegMutation(
  sendRequest: () => Promise<CallLeg>,
): UseMutationResult<CallLeg, Error, void> {
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: applyLegUpdate,
    onError: showErrorToast,
  });
}
