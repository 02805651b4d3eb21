import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/src/services';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';

import { receiveEntry, startOutboxSender } from '../lib/outbox-sender';
import { patchTimelines } from '../lib/timeline-cache';

/** Sends the outbox and applies socket events to cached timelines, whichever screen is open. */
export function TimelineSync(): null {
  const queryClient = useQueryClient();
  const services = useServices();
  useEffect(() => startOutboxSender({ queryClient, services }), [queryClient, services]);
  useSocketEvent(
    'timeline.updated',
    (entry) => void receiveEntry({ queryClient, services }, entry),
  );
  useSocketEvent('timeline.removed', ({ id, conversationId }) =>
    patchTimelines(queryClient, conversationId, { removedId: id }),
  );
  return null;
}
