import type { CallLeg } from '@/src/api/calls';

import { useLiveCallStore } from '../lib/live-call-store';
import { useElapsedTime } from './useElapsedTime';

/** Returns the elapsed time of a live leg, or else the step that it is waiting for. */
export function useCallStatus({ state, call }: CallLeg): string {
  const elapsedTime = useElapsedTime(call.answeredAt);
  const isReconnecting = useLiveCallStore((store) => store.isReconnecting);

  if (state === 'ringing') return 'Ringing';
  if (isReconnecting) return 'Reconnecting…';
  if (state === 'connecting') return 'Connecting…';
  if (call.transfer) return 'On hold';
  return elapsedTime ?? 'Calling…';
}
