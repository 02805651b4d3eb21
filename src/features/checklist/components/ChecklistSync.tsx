import { useQueryClient } from '@tanstack/react-query';

import { CHECKLIST_QUERY_KEY } from '@/src/api/checklist';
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

  /** Invalidation alone would keep a first request that started before the change. */
  async function refetchChecklist(): Promise<void> {
    await queryClient.cancelQueries({ queryKey: CHECKLIST_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: CHECKLIST_QUERY_KEY });
  }

  useSocketEvent('resource.changed', ({ resource }) => {
    if (SOURCE_RESOURCES.includes(resource)) void refetchChecklist();
  });
  useSocketEvent('timeline.updated', ({ message }) => {
    if (message?.origin === 'member' && !progress?.hasSentText) void refetchChecklist();
  });
  return null;
}
