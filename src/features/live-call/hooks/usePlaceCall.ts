import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { placeCall } from '@/src/api/calls';
import { createNoConnectionError, isNoConnectionError } from '@/src/api/errors';
import type { Schemas } from '@/src/api/types';
import { ServiceError } from '@/src/services';
import { useEnsureMicrophone } from '@/src/shared/hooks/useEnsureMicrophone';
import { useIsConnected } from '@/src/stores/connection-store';

import { applyLegUpdate } from '../lib/live-call-store';

type CallRequest = Schemas['PlaceCallRequest'];
type CallTarget = Omit<CallRequest, 'id'>;

/** The mutation's result is false when microphone access was refused, and no call was placed. */
export function usePlaceCall(): UseMutationResult<boolean, Error, CallTarget> {
  const isConnected = useIsConnected();
  const ensureMicrophone = useEnsureMicrophone();
  const unconfirmedRequest = useRef<CallRequest>(null);

  /** A double tap, or a retry after a lost response, reuses the id and so places one call. */
  function getRequest({ numberId, to }: CallTarget): CallRequest {
    const request = unconfirmedRequest.current;
    if (request?.numberId === numberId && request.to === to) return request;
    unconfirmedRequest.current = { id: randomUUID(), numberId, to };
    return unconfirmedRequest.current;
  }

  return useMutation({
    mutationFn: async (target: CallTarget) => {
      if (!isConnected) throw createNoConnectionError();
      const request = getRequest(target);
      if (!(await ensureMicrophone())) return false;
      const leg = await placeCall(request);
      applyLegUpdate(leg);
      if (leg.state === 'ended') throw new ServiceError('The call didn’t go through. Try again.');
      return true;
    },
    onSettled: (_isPlaced, error) => {
      if (!isNoConnectionError(error)) unconfirmedRequest.current = null;
    },
  });
}
