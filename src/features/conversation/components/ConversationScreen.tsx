import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isNotFoundError } from '@/src/api/errors';
import { useConversation } from '@/src/features/inbox/hooks/useConversation';
import { NoAccessScreen } from '@/src/shared/components/NoAccessScreen';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { Screen } from '@/src/shared/layout/Screen';

import { useTimeline } from '../hooks/useTimeline';
import { ConversationView } from './ConversationView';
import { TimelineSkeleton } from './TimelineSkeleton';

export function ConversationScreen(): ReactElement {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId?: string }>();
  const conversationQuery = useConversation(id);
  const timelineQuery = useTimeline(id, entryId);

  if (isNotFoundError(conversationQuery.error)) return <NoAccessScreen title="Conversation" />;
  if (!conversationQuery.data) {
    return (
      <Screen title="Conversation">
        <QueryContent query={conversationQuery} skeleton={<TimelineSkeleton />}>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <ConversationView
      key={id}
      conversation={conversationQuery.data}
      isRefreshing={conversationQuery.isFetching}
      timelineQuery={timelineQuery}
      anchorEntryId={entryId}
    />
  );
}
