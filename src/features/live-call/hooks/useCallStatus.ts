import type { CallLeg } from '@/src/api/calls';
import { useNow } from '@/src/shared/hooks/useNow';
import { formatDuration } from '@/src/shared/lib/duration';

import { useLiveCallStore } from '../lib/live-call-store';

const TICK_INTERVAL_MS = 500;

/** Returns the elapsed time of a live leg, or else the step that it is waiting for. */
export function useCallStatus({ state, call }: CallLeg): string {
  const now = useNow(TICK_INTERVAL_MS);
  const isReconnecting = useLiveCallStore((store) => store.isReconnecting);

  if (state === 'ringing') return 'Ringing';
  if (isReconnecting) return 'Reconnecting…';
  if (state === 'connecting') return 'Connecting…';
  if (call.answeredAt === null) return 'Calling…';
  return formatDuration(Math.round((now - Date.parse(call.answeredAt)) / 1000));
}
