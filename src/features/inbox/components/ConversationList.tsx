import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Conversation } from '@/src/api/conversations';
import { InfiniteList } from '@/src/shared/components/InfiniteList';
import { ActionSheet } from '@/src/shared/feedback/ActionSheet';
import { playSelectionHaptic } from '@/src/shared/lib/haptics';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { sizes } from '@/src/theme';

import { useRowActions } from '../hooks/useRowActions';
import { useRowLabels } from '../hooks/useRowLabels';
import { ConversationRow } from './ConversationRow';

interface ConversationListProps {
  query: UseInfiniteQueryResult<Conversation[]>;
}

export function ConversationList({ query }: ConversationListProps): ReactElement {
  const labels = useRowLabels();
  const listActions = useRowActions();
  // The selection outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [selectedConversation, setSelectedConversation] = useState<Conversation | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(conversation: Conversation): void {
    playSelectionHaptic();
    setSelectedConversation(conversation);
    setIsSheetOpen(true);
  }

  return (
    <>
      <InfiniteList
        query={query}
        nextPageName="older conversations"
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            labels={labels}
            actions={listActions(item)}
            onLongPress={() => openSheet(item)}
          />
        )}
        contentContainerStyle={styles.content}
      />
      {selectedConversation && (
        <ActionSheet
          visible={isSheetOpen}
          title={describeRemoteParty(selectedConversation).name}
          subtitle={describeRemoteParty(selectedConversation).detail ?? undefined}
          actions={listActions(selectedConversation)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: sizes.floatingButtonClearance } });
