import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MEMOS_QUERY_KEY } from '@/src/api/memos';
import { useLiveCallStore } from '@/src/features/live-call/lib/live-call-store';
import { useSession } from '@/src/shared/hooks/useSession';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';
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

  // Deleting a contact also deletes the memos on its calls.
  useSocketEvent('resource.changed', ({ resource }) => {
    if (resource === 'contacts') void queryClient.invalidateQueries({ queryKey: MEMOS_QUERY_KEY });
  });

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
