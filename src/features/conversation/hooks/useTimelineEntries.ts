import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { TimelineEntry } from '@/src/api/timeline';
import { useServices } from '@/src/services';
import { useCurrentMember } from '@/src/shared/hooks/useSession';

import { removeOutboxTexts, useOutboxStore } from '../lib/outbox-store';
import { createPendingEntry } from '../lib/timeline-rows';
import type { TimelineQuery } from './useTimeline';

/** Returns the server's entries followed by the outbox texts that the server does not have yet. */
export function useTimelineEntries(conversationId: string, query: TimelineQuery): TimelineEntry[] {
  const { data: entries, hasPreviousPage: hasNewerEntries } = query;
  const services = useServices();
  const memberId = useCurrentMember().id;
  const outboxTexts = useOutboxStore(
    useShallow(({ texts }) => texts.filter((text) => text.conversationId === conversationId)),
  );

  // A page confirms a text whose response and socket event were both lost.
  useEffect(() => {
    if (entries && outboxTexts.length > 0)
      removeOutboxTexts(
        services,
        entries.map(({ id }) => id),
      );
  }, [services, entries, outboxTexts]);

  const pendingEntries = outboxTexts
    .filter((text) => !hasNewerEntries && !entries?.some(({ id }) => id === text.id))
    .map((text) => createPendingEntry(text, memberId));
  return [...(entries ?? []), ...pendingEntries];
}
