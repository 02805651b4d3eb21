import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { SavedReply } from '@/src/api/saved-replies';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { SearchField } from '@/src/shared/forms/SearchField';
import { Screen } from '@/src/shared/layout/Screen';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useSavedReplies } from '../hooks/useSavedReplies';
import { searchReplies } from '../lib/search';
import { STARTER_REPLIES } from '../lib/starter-replies';
import { NoMatchingReplies } from './NoMatchingReplies';
import { TemplateText } from './TemplateText';

const MIN_SEARCHABLE_COUNT = 8;
const CREATE_ACTION = {
  label: 'Create a saved reply',
  onPress: () => router.push('/saved-replies/new'),
};

export function SavedRepliesScreen(): ReactElement {
  const repliesQuery = useSavedReplies();
  return (
    <Screen
      title="Saved replies"
      onRefresh={repliesQuery.refetch}
      floatingButton={
        !!repliesQuery.data?.length && <FloatingButton icon="plus" {...CREATE_ACTION} />
      }
    >
      <QueryContent query={repliesQuery} skeleton={<ListSkeleton avatar={false} />}>
        {(replies) => (replies.length > 0 ? <ReplyList replies={replies} /> : <StarterReplies />)}
      </QueryContent>
    </Screen>
  );
}

function ReplyList({ replies }: { replies: SavedReply[] }): ReactElement {
  const [query, setQuery] = useState('');
  const matches = searchReplies(replies, query);
  return (
    <>
      {(replies.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField label="Search saved replies" value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <NoMatchingReplies />
      ) : (
        <ListGroup hint="Shared with your team. In a conversation, tap the bolt or type / to use one.">
          {matches.map(({ id, title, body }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={<TemplateText template={body} numberOfLines={2} />}
              chevron
              onPress={() => router.push({ pathname: '/saved-replies/[id]', params: { id } })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function StarterReplies(): ReactElement {
  return (
    <>
      <EmptyState
        icon="message-text-outline"
        badgeIcon="lightning-bolt-outline"
        title="Write it once"
        message="Save the texts you send most. Your whole team can use them, with names filled in."
        action={CREATE_ACTION}
      />
      <ListGroup label="Or start from one of these">
        {STARTER_REPLIES.map(({ title, body }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={<TemplateText template={body} numberOfLines={1} />}
            leading={<IconTile icon="plus" />}
            onPress={() =>
              router.push({ pathname: '/saved-replies/new', params: { starter: title } })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
