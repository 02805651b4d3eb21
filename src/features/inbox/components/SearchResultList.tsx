import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Conversation, MessageHit, SearchParams } from '@/src/api/conversations';
import { InfiniteList } from '@/src/shared/components/InfiniteList';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { SectionLabel } from '@/src/shared/ui/Section';
import { spacing } from '@/src/theme';

import { useConversationSearch, type SearchResults } from '../hooks/useConversationSearch';
import { useRowLabels, type RowLabels } from '../hooks/useRowLabels';
import { buildSnippet } from '../lib/highlight';
import { formatAuthorPrefix } from '../lib/preview';
import { HighlightedText } from './HighlightedText';
import { InboxSkeleton } from './InboxSkeleton';
import { ListPlaceholder } from './ListPlaceholder';
import { RowFrame } from './RowFrame';

const MIN_TEXT_QUERY_LENGTH = 3;

type SearchItem =
  | { type: 'heading'; key: string }
  | { type: 'hit'; key: string; conversation: Conversation; message?: MessageHit };

function buildSection(title: string, hits: SearchItem[]): SearchItem[] {
  return hits.length > 0 ? [{ type: 'heading', key: title }, ...hits] : [];
}

function buildItems({ conversations, messages }: SearchResults): SearchItem[] {
  return [
    ...buildSection(
      'Conversations',
      conversations.map((conversation) => ({ type: 'hit', key: conversation.id, conversation })),
    ),
    ...buildSection(
      'Texts',
      messages.map((message) => ({
        type: 'hit',
        key: message.entryId,
        conversation: message.conversation,
        message,
      })),
    ),
  ];
}

interface SearchHitRowProps {
  conversation: Conversation;
  /** The matching text. Without it, the name, company or number matched. */
  message?: MessageHit;
  query: string;
  labels: RowLabels;
}

function SearchHitRow({ conversation, message, query, labels }: SearchHitRowProps): ReactElement {
  const text = message
    ? buildSnippet(message.body, query)
    : (describeRemoteParty(conversation).detail ?? 'Not in your contacts');
  const prefix = formatAuthorPrefix(labels.getMemberName(message?.actorId ?? null));
  const hasMatch = Boolean(message ?? conversation.contact);
  const params = { id: conversation.id, ...(message && { entryId: message.entryId }) };
  return (
    <RowFrame
      conversation={conversation}
      labels={labels}
      timeLabel={labels.formatTimestamp(message?.occurredAt ?? conversation.lastActivityAt)}
      summary={prefix + text}
      query={message ? '' : query}
      onPress={() => router.navigate({ pathname: '/conversations/[id]', params })}
    >
      <HighlightedText
        prefix={prefix}
        text={text}
        query={hasMatch ? query : ''}
        color="textSecondary"
        numberOfLines={2}
      />
    </RowFrame>
  );
}

export function SearchResultList({ params }: { params: SearchParams }): ReactElement {
  const searchQuery = useConversationSearch(params);
  const labels = useRowLabels();
  const results = searchQuery.data;
  const items = results ? buildItems(results) : [];

  if (!results || items.length === 0) {
    return (
      <ListPlaceholder onRefresh={searchQuery.refetch}>
        <QueryContent query={searchQuery} skeleton={<InboxSkeleton />}>
          {({ query }) => (
            <EmptyState
              icon="magnify"
              title="No results"
              message={
                query.length < MIN_TEXT_QUERY_LENGTH
                  ? `Type at least ${MIN_TEXT_QUERY_LENGTH} characters to search inside texts.`
                  : `No name, number or text matches “${query}”.`
              }
            />
          )}
        </QueryContent>
      </ListPlaceholder>
    );
  }
  return (
    <InfiniteList
      key={results.query}
      query={searchQuery}
      nextPageName="older results"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <SectionLabel style={styles.heading}>{item.key}</SectionLabel>
        ) : (
          <SearchHitRow
            conversation={item.conversation}
            message={item.message}
            query={results.query}
            labels={labels}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: 0 },
});
