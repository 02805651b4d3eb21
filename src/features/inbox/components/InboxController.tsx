import { useQueryClient } from '@tanstack/react-query';

import { CONVERSATIONS_QUERY_KEY, updateCachedConversation } from '@/src/api/conversations';
import { restartQuery } from '@/src/api/query-updates';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';

import { useMessageNotifications } from '../hooks/useMessageNotifications';

/** Applies socket events to the cached conversations and the phone's notifications. */
export function InboxController(): null {
  const queryClient = useQueryClient();
  useMessageNotifications();
  useSocketEvent('conversation.updated', (conversation) =>
    updateCachedConversation(queryClient, conversation),
  );
  useSocketEvent('resource.changed', ({ resource }) => {
    // Rows carry contact names, and number assignments decide which ones an employee sees.
    if (resource === 'contacts' || resource === 'numbers') {
      void restartQuery(queryClient, CONVERSATIONS_QUERY_KEY);
    }
  });
  return null;
}
