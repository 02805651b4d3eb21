import { useQuery } from '@tanstack/react-query';

import { getCall, type CallStep } from '@/src/api/calls';
import type { Call } from '@/src/api/types';

import { applyCallUpdate } from '../lib/live-call-store';

/**
 * Fetches the call's steps for each transfer state. The refetch on reconnect also updates the
 * stored call, which `syncLiveLegs` does not do for an ended leg.
 */
export function useTransferSteps(call: Call): CallStep[] {
  const { data } = useQuery({
    queryKey: ['transfer-steps', call.id, call.transfer?.state],
    queryFn: async () => {
      const callDetail = await getCall(call.id);
      applyCallUpdate(callDetail);
      return callDetail.steps;
    },
    gcTime: 0,
  });
  return data ?? [];
}
