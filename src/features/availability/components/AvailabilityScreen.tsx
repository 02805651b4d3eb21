import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { SESSION_QUERY_KEY } from '@/src/api/session';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { Screen } from '@/src/shared/layout/Screen';

import { useSchedule } from '../hooks/useSchedule';
import { ALL_DAYS } from '../lib/days';
import { EmptySchedule } from './EmptySchedule';
import { StatusCard } from './StatusCard';
import { WeeklySchedule } from './WeeklySchedule';

export function AvailabilityScreen(): ReactElement {
  const queryClient = useQueryClient();
  const scheduleQuery = useSchedule();

  async function refreshAvailability(): Promise<void> {
    await Promise.all([
      scheduleQuery.refetch(),
      queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY }),
    ]);
  }

  return (
    <Screen title="Availability" onRefresh={refreshAvailability}>
      <StatusCard />
      <QueryContent
        query={scheduleQuery}
        skeleton={<ListSkeleton rowCount={ALL_DAYS.length} avatar={false} />}
      >
        {(rows) => (rows.length > 0 ? <WeeklySchedule rows={rows} /> : <EmptySchedule />)}
      </QueryContent>
    </Screen>
  );
}
