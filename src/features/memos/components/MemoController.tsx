import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { MEMOS_QUERY_KEY } from '@/src/api/memos';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';
import { useIsConnected } from '@/src/stores/connection-store';

import { usePromptAfterCall } from '../hooks/usePromptAfterCall';
import { useMemoDraftStore } from '../lib/draft-store';
import { startQueueSender } from '../lib/queue-sender';
import { ContactDraftWatcher } from './ContactDraftWatcher';

/** Sends queued memo changes, watches drafts, and prompts for a memo after a call on this device. */
export function MemoController(): ReactNode {
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  const drafts = useMemoDraftStore((state) => state.drafts);
  usePromptAfterCall();

  // Restarting on reconnection skips the remaining retry delay.
  useEffect(() => startQueueSender(queryClient), [queryClient, isConnected]);

  // Deleting a contact also deletes the memos on its calls.
  useSocketEvent('resource.changed', ({ resource }) => {
    if (resource === 'contacts') void queryClient.invalidateQueries({ queryKey: MEMOS_QUERY_KEY });
  });

  return Object.entries(drafts).map(
    ([draftId, draft]) =>
      draft?.subject?.kind === 'contact' && (
        <ContactDraftWatcher key={draftId} draftId={draftId} subject={draft.subject} />
      ),
  );
}
