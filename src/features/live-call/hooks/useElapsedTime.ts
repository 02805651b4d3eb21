import { useNow } from '@/src/shared/hooks/useNow';
import { formatDuration } from '@/src/shared/lib/duration';

const TICK_INTERVAL_MS = 500;

/** Returns the formatted time since `startedAt`, or null while `startedAt` is null. */
export function useElapsedTime(startedAt: string | null): string | null {
  const now = useNow(TICK_INTERVAL_MS);
  return startedAt && formatDuration(Math.round((now - Date.parse(startedAt)) / 1000));
}
