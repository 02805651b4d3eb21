import { useQueryClient } from '@tanstack/react-query';

import { updateCachedSchedule } from '@/src/api/scheduled-texts';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';

/** Applies socket events to cached schedules, whichever screen is open. */
export function ScheduleCacheUpdater(): null {
  const queryClient = useQueryClient();
  useSocketEvent('scheduled-texts.updated', (schedule) =>
    updateCachedSchedule(queryClient, schedule),
  );
  return null;
}
