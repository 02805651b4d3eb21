import { useEffect } from 'react';

import { useLiveCallStore } from '@/src/features/live-call/lib/live-call-store';
import { useSession } from '@/src/shared/hooks/useSession';

import { addPrompt, getDraft } from '../lib/draft-store';

/** Adds a memo prompt when a call ends that was connected on this device, or that has a draft. */
export function usePromptAfterCall(): void {
  const { deviceId } = useSession();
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
}
