import { useQueryClient } from '@tanstack/react-query';

import { CHECKLIST_QUERY_KEY } from '@/src/api/checklist';
import { restartQuery } from '@/src/api/query-updates';
import type { SocketEvents } from '@/src/api/types';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';

import { useChecklist } from '../hooks/useChecklist';

const SOURCE_RESOURCES: SocketEvents['resource.changed']['resource'][] = [
  'numbers',
  'ports',
  'members',
  'menus',
  'ring-groups',
];

/** Refetches an open checklist when the data behind a step changes, on any screen. */
export function ChecklistSync(): null {
  const queryClient = useQueryClient();
  const progress = useChecklist().data?.progress;

  useSocketEvent('resource.changed', ({ resource }) => {
    if (SOURCE_RESOURCES.includes(resource)) void restartQuery(queryClient, CHECKLIST_QUERY_KEY);
  });
  useSocketEvent('timeline.updated', ({ message }) => {
    if (message?.origin === 'member' && !progress?.hasSentText)
      void restartQuery(queryClient, CHECKLIST_QUERY_KEY);
  });
  return null;
}
