import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { OFFER_QUERY_KEY } from '@/src/api/billing';
import { NUMBERS_QUERY_KEY } from '@/src/api/numbers';
import {
  deletePort,
  payForPort,
  PORTS_QUERY_KEY,
  resubmitPort,
  submitPort,
  type Port,
} from '@/src/api/ports';
import { runPaidAction } from '@/src/features/numbers/lib/purchase';
import { useServices } from '@/src/services';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';

import type { PortValues } from '../lib/schemas';

/** A port owns a number and may occupy a slot, so all three change together. */
function useInvalidatePortQueries(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [PORTS_QUERY_KEY, NUMBERS_QUERY_KEY, OFFER_QUERY_KEY].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
}

/** Resubmits the port `portId`, or without it, submits a new one. */
export function useSubmitPort(portId?: string): UseMutationResult<Port, Error, PortValues> {
  const invalidateQueries = useInvalidatePortQueries();
  return useMutation({
    mutationFn: (values) => (portId ? resubmitPort(portId, values) : submitPort(values)),
    onSuccess: invalidateQueries,
  });
}

export function usePayForPort(portId: string): UseMutationResult<Port, Error, void> {
  const { billing } = useServices();
  const invalidateQueries = useInvalidatePortQueries();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => runPaidAction(billing, () => payForPort(portId)),
    // A second tap waits for the first, and then finds the port paid.
    scope: { id: 'pay-for-port' },
    onSuccess: ({ e164, state }) => {
      const outcome = state === 'completed' ? 'is ready for calls' : 'is paid for';
      showToast(`${formatPhoneNumber(e164)} ${outcome}`);
    },
    onError: playErrorHaptic,
    onSettled: () => void invalidateQueries(),
  });
}

export function useDeletePort(portId: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deletePort(portId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PORTS_QUERY_KEY, exact: true }),
  });
}
