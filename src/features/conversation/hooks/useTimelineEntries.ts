import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { TimelineEntry } from '@/src/api/timeline';
import { useServices } from '@/src/services';
import { useCurrentMember } from '@/src/shared/hooks/useSession';

import { removeOutboxItems, useOutboxStore } from '../lib/outbox-store';
import { createPendingEntry } from '../lib/timeline-rows';
import type { TimelineQuery } from './useTimeline';

/** Returns the server's entries followed by the outbox items that the server does not have yet. */
export function useTimelineEntries(conversationId: string, query: TimelineQuery): TimelineEntry[] {
  const { data: entries, hasPreviousPage: hasNewerEntries } = query;
  const services = useServices();
  const memberId = useCurrentMember().id;
  const outboxItems = useOutboxStore(
    useShallow(({ items }) => items.filter((item) => item.conversationId === conversationId)),
  );

  // A page confirms an item whose response and socket event were both lost.
  useEffect(() => {
    if (entries && outboxItems.length > 0)
      removeOutboxItems(
        services,
        entries.map(({ id }) => id),
      );
  }, [services, entries, outboxItems]);

  const pendingEntries = outboxItems
    .filter((item) => !hasNewerEntries && !entries?.some(({ id }) => id === item.id))
    .map((item) => createPendingEntry(item, memberId));
  return [...(entries ?? []), ...pendingEntries];
}
