import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { updateCachedMember } from '@/src/api/members';
import {
  listScheduleRows,
  replaceSchedule,
  SCHEDULE_QUERY_KEY,
  type ScheduleRow,
  type ScheduleRowInput,
} from '@/src/api/schedule';

type ScheduleUpdater = (rows: ScheduleRow[]) => ScheduleRowInput[];

export function useSchedule(): UseQueryResult<ScheduleRow[]> {
  return useQuery({ queryKey: SCHEDULE_QUERY_KEY, queryFn: listScheduleRows });
}

/** Returns a function that applies an updater to the server's rows, since the cache may be stale. */
export function useUpdateSchedule(): (updateRows: ScheduleUpdater) => Promise<void> {
  const queryClient = useQueryClient();
  return async (updateRows) => {
    const { rows, member } = await replaceSchedule(updateRows(await listScheduleRows()));
    queryClient.setQueryData(SCHEDULE_QUERY_KEY, rows);
    updateCachedMember(queryClient, member);
  };
}
