import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { Linking, ScrollView, StyleSheet } from 'react-native';

import { hasScheduledTexts, type Conversation } from '@/src/api/conversations';
import { ScheduledTexts } from '@/src/features/scheduled-texts/components/ScheduledTexts';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useNumbersWithReleased } from '@/src/shared/hooks/useNumbers';
import { Screen } from '@/src/shared/layout/Screen';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { spacing } from '@/src/theme';

import { useConversationActions } from '../hooks/useConversationActions';
import { useDeleteEntry } from '../hooks/useDeleteEntry';
import { useInitialFirstUnreadAt, useReadState } from '../hooks/useReadState';
import { useRetryText } from '../hooks/useRetryText';
import type { TimelineQuery } from '../hooks/useTimeline';
import { useTimelineEntries } from '../hooks/useTimelineEntries';
import type { TextLink } from '../lib/links';
import { getReplyRestriction } from '../lib/reply-restriction';
import type { TimelineActions } from '../lib/timeline-actions';
import { buildRows } from '../lib/timeline-rows';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { MessageSheet } from './MessageSheet';
import { NoteSheet } from './NoteSheet';
import { PhoneLinkSheet } from './PhoneLinkSheet';
import { TimelineList, type TimelineListRef } from './TimelineList';
import { TimelineSkeleton } from './TimelineSkeleton';
import { TypingIndicator } from './TypingIndicator';

/** A closed sheet keeps its subject for its exit animation. */
interface SheetState {
  entryId?: string;
  phoneNumber?: string;
  isOpen: boolean;
}

interface ConversationViewProps {
  conversation: Conversation;
  isRefreshing: boolean;
  timelineQuery: TimelineQuery;
  anchorEntryId: string | undefined;
}

export function ConversationView({
  conversation,
  isRefreshing,
  timelineQuery,
  anchorEntryId,
}: ConversationViewProps): ReactElement {
  const { id, numberId } = conversation;
  const showToast = useToast();
  const listRef = useRef<TimelineListRef>(null);
  const [sheet, setSheet] = useState<SheetState>({ isOpen: false });
  const line = useNumbersWithReleased().data?.find((number) => number.id === numberId);
  const entries = useTimelineEntries(id, timelineQuery);
  const firstUnreadAt = useInitialFirstUnreadAt(conversation, isRefreshing);
  const isLoaded = timelineQuery.data !== undefined;
  const markUnread = useReadState(conversation, isLoaded);
  const conversationActions = useConversationActions(id, numberId);
  const retryText = useRetryText(id);
  const deleteText = useDeleteEntry(id, 'text');
  const deleteNote = useDeleteEntry(id, 'note');

  const { name, phoneNumber } = describeRemoteParty(conversation);
  const lineLabel = line?.label ?? 'Business line';
  const isLineInService = line?.state !== 'released' && line?.state !== 'porting';
  const replyRestriction = getReplyRestriction(conversation, line);
  const canText = replyRestriction === null;
  const rows = buildRows({ entries, hasOlderEntries: timelineQuery.hasNextPage, firstUnreadAt });
  const sheetEntry = entries.find((entry) => entry.id === sheet.entryId);
  const sheetProps = {
    visible: sheet.isOpen,
    onClose: () => setSheet({ ...sheet, isOpen: false }),
  };

  function showLatest(): void {
    if (timelineQuery.hasPreviousPage) router.setParams({ entryId: undefined });
    else listRef.current?.scrollToEnd();
  }

  function openLink({ kind, target }: TextLink): void {
    if (kind === 'phone') return setSheet({ phoneNumber: target, isOpen: true });
    Linking.openURL(target).catch(() => showToast('We couldn’t open this link', { tone: 'error' }));
  }

  const actions: TimelineActions = {
    openDetails: (entryId) => setSheet({ entryId, isOpen: true }),
    openLink,
    deleteText,
    deleteNote,
    retryText: canText ? retryText : undefined,
    optOut: canText ? conversationActions.optOut : undefined,
    callBack:
      phoneNumber && isLineInService ? () => conversationActions.placeCall(phoneNumber) : undefined,
  };

  return (
    <Screen
      scroll={false}
      header={
        <ConversationHeader
          conversation={conversation}
          lineLabel={lineLabel}
          isLineInService={isLineInService}
          actions={conversationActions}
          onMarkUnread={markUnread}
        />
      }
      footer={
        <Composer
          conversation={conversation}
          replyRestriction={replyRestriction}
          lineLabel={lineLabel}
          onSend={showLatest}
        />
      }
    >
      {rows.length > 0 || (isLoaded && hasScheduledTexts(conversation)) ? (
        <TimelineList
          key={`${anchorEntryId}-${isLoaded}`}
          ref={listRef}
          rows={rows}
          query={timelineQuery}
          anchorEntryId={anchorEntryId}
          inboundCount={conversation.inboundCount}
          actions={actions}
          footer={<ScheduledTexts conversation={conversation} canText={canText} />}
          onJumpToLatest={showLatest}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <QueryContent query={timelineQuery} skeleton={<TimelineSkeleton />}>
            {() => (
              <EmptyState
                icon="message-text-outline"
                title="No messages yet"
                message={`Your texts to ${name} come from ${lineLabel}, never from your own number.`}
              />
            )}
          </QueryContent>
        </ScrollView>
      )}
      <TypingIndicator conversationId={id} />
      {sheetEntry?.note && (
        <NoteSheet {...sheetProps} entry={sheetEntry} note={sheetEntry.note} actions={actions} />
      )}
      {sheetEntry?.message && (
        <MessageSheet
          {...sheetProps}
          entry={sheetEntry}
          message={sheetEntry.message}
          customerName={name}
          lineLabel={lineLabel}
          actions={actions}
        />
      )}
      {sheet.phoneNumber && (
        <PhoneLinkSheet
          {...sheetProps}
          phoneNumber={sheet.phoneNumber}
          numberId={numberId}
          lineLabel={lineLabel}
          isLineInService={isLineInService}
          onCall={conversationActions.placeCall}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
