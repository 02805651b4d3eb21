import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Conversation, InboxFilter } from '@/src/api/conversations';
import { InfiniteList } from '@/src/shared/components/InfiniteList';
import { ActionSheet } from '@/src/shared/feedback/ActionSheet';
import type { PagedQuery } from '@/src/shared/hooks/useCursorList';
import { playSelectionHaptic } from '@/src/shared/lib/haptics';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { sizes } from '@/src/theme';

import { useDoneActions } from '../hooks/useDoneActions';
import { useRowActions } from '../hooks/useRowActions';
import { useRowLabels } from '../hooks/useRowLabels';
import { AssignSheet } from './AssignSheet';
import { ConversationRow } from './ConversationRow';
import { SwipeableRow } from './SwipeableRow';

const MARK_DONE_APPEARANCE = { label: 'Done', icon: 'check-circle', tone: 'success' } as const;
const REOPEN_APPEARANCE = { label: 'Reopen', icon: 'restore', tone: 'primary' } as const;

type SheetName = 'actions' | 'assign';

interface ConversationListProps {
  filter: InboxFilter;
  query: PagedQuery<Conversation>;
}

export function ConversationList({ filter, query }: ConversationListProps): ReactElement {
  const labels = useRowLabels();
  const { markDone, reopen } = useDoneActions();
  // The selection outlives `visibleSheet`, so that a sheet keeps its content while it closes.
  const [selection, setSelection] = useState<Conversation | null>(null);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);

  function openSheet(sheetName: SheetName, conversation: Conversation): void {
    playSelectionHaptic();
    setSelection(conversation);
    setVisibleSheet(sheetName);
  }

  // React Compiler does not memoize `openSheet` if it is used above its declaration.
  const listActions = useRowActions({
    onAssign: (conversation) => openSheet('assign', conversation),
  });

  return (
    <>
      <InfiniteList
        query={query}
        nextPageName={filter === 'needs_reply' ? 'more conversations' : 'older conversations'}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SwipeableRow
            itemKey={item.id}
            {...(item.isDone ? REOPEN_APPEARANCE : MARK_DONE_APPEARANCE)}
            onSwipe={() => (item.isDone ? reopen(item) : markDone(item))}
          >
            {(isSwiping) => (
              <ConversationRow
                disabled={isSwiping}
                conversation={item}
                filter={filter}
                labels={labels}
                actions={listActions(item)}
                onLongPress={() => openSheet('actions', item)}
              />
            )}
          </SwipeableRow>
        )}
        contentContainerStyle={styles.content}
      />
      {selection && (
        <>
          <ActionSheet
            visible={visibleSheet === 'actions'}
            title={describeRemoteParty(selection).name}
            subtitle={describeRemoteParty(selection).detail ?? undefined}
            actions={listActions(selection)}
            onClose={() => setVisibleSheet(null)}
          />
          <AssignSheet
            conversation={query.data?.find(({ id }) => id === selection.id) ?? selection}
            visible={visibleSheet === 'assign'}
            onClose={() => setVisibleSheet(null)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: sizes.floatingButtonClearance } });
