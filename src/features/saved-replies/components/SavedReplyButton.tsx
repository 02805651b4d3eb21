import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@/src/api/conversations';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { SearchField } from '@/src/shared/forms/SearchField';
import { Button } from '@/src/shared/ui/Button';
import { IconButton } from '@/src/shared/ui/IconButton';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';
import { spacing } from '@/src/theme';

import { useFilledReplies } from '../hooks/useFilledReplies';
import { useSavedReplies } from '../hooks/useSavedReplies';
import { NoMatchingReplies } from './NoMatchingReplies';

interface SavedReplyButtonProps {
  conversation: Conversation;
  onInsert: (text: string) => void;
}

export function SavedReplyButton({ conversation, onInsert }: SavedReplyButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [query, setQuery] = useState('');
  const repliesQuery = useSavedReplies();
  const matches = useFilledReplies(conversation, query);
  const hasReplies = !!repliesQuery.data?.length;

  function openSheet(): void {
    setQuery('');
    setIsSheetVisible(true);
  }

  function insertReply(text: string): void {
    // The rows can still be pressed while the sheet slides out.
    if (!isSheetVisible) return;
    setIsSheetVisible(false);
    onInsert(text);
  }

  function openRoute(href: Href): void {
    setIsSheetVisible(false);
    router.push(href);
  }

  function renderReplies(): ReactElement {
    if (!hasReplies) {
      return (
        <EmptyState
          icon="lightning-bolt-outline"
          title="No saved replies yet"
          message="Save the texts you send most, and your whole team can use them here."
          action={{ label: 'Set up saved replies', onPress: () => openRoute('/saved-replies') }}
        />
      );
    }
    if (matches.length === 0) return <NoMatchingReplies />;
    return (
      <ListGroup hint="Tip: type / in the message box to find a reply faster.">
        {matches.map(({ id, title, body }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={body}
            numberOfLines={3}
            onPress={() => insertReply(body)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      <IconButton
        icon="lightning-bolt-outline"
        label="Saved replies"
        color="textSecondary"
        onPress={openSheet}
      />
      <Sheet
        visible={isSheetVisible}
        title="Saved replies"
        onClose={() => setIsSheetVisible(false)}
        header={
          hasReplies && (
            <SearchField
              filled
              label="Search saved replies"
              value={query}
              onChangeText={setQuery}
            />
          )
        }
        footer={
          hasReplies && (
            <View style={styles.actions}>
              <Button
                label="Manage"
                variant="text"
                size="small"
                onPress={() => openRoute('/saved-replies')}
              />
              <Button
                label="New reply"
                icon="plus"
                variant="tonal"
                size="small"
                onPress={() => openRoute('/saved-replies/new')}
              />
            </View>
          )
        }
      >
        <QueryContent query={repliesQuery} skeleton={<ListSkeleton rowCount={3} avatar={false} />}>
          {renderReplies}
        </QueryContent>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
