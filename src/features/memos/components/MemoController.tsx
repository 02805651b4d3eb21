import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLiveCallStore } from '@/src/features/live-call/lib/live-call-store';
import { useSession } from '@/src/shared/hooks/useSession';
import { useIsConnected } from '@/src/stores/connection-store';

import { addPrompt, getDraft } from '../lib/draft-store';
import { startQueueSender } from '../lib/queue-sender';

/** Sends queued memo changes, and prompts for a memo when a call on this device ends. */
export function MemoController(): null {
  const queryClient = useQueryClient();
  const { deviceId } = useSession();
  const isConnected = useIsConnected();

  // Restarting on reconnection skips the remaining retry delay.
  useEffect(() => startQueueSender(queryClient), [queryClient, isConnected]);

  useEffect(
    () =>
      useLiveCallStore.subscribe(({ legs }, previous) => {
        for (const { id, state, call, deviceId: legDeviceId } of Object.values(legs)) {
          const previousLeg = previous.legs[id];
          if (state !== 'ended' || !previousLeg || previousLeg.state === 'ended') continue;
          const wasAnswered = previousLeg.state === 'connected' && call.answeredAt !== null;
          if ((wasAnswered && legDeviceId === deviceId) || getDraft(call.id)) addPrompt(call);
        }
      }),
    [deviceId],
  );

  return null;
}
