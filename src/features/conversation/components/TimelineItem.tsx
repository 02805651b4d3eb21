import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, spacing } from '@/src/theme';

import type { TimelineActions } from '../lib/timeline-actions';
import type { TimelineRow } from '../lib/timeline-rows';
import { CallCard } from './CallCard';
import { MessageBubble } from './MessageBubble';
import { NoteCard } from './NoteCard';
import { DaySeparator, EventLine, UnreadDivider } from './TimelineMarkers';

interface TimelineItemProps {
  row: TimelineRow;
  isHighlighted: boolean;
  actions: TimelineActions;
}

function renderRow(row: TimelineRow, actions: TimelineActions): ReactElement {
  switch (row.type) {
    case 'day':
      return <DaySeparator date={row.date} />;
    case 'unread':
      return <UnreadDivider />;
    case 'event':
      return <EventLine kind={row.kind} entry={row.entry} />;
    case 'note':
      return <NoteCard entry={row.entry} note={row.note} actions={actions} />;
    case 'call':
      return <CallCard entry={row.entry} call={row.call} onCallBack={actions.callBack} />;
    case 'message':
      return (
        <MessageBubble
          entry={row.entry}
          message={row.message}
          isFirstInGroup={row.isFirstInGroup}
          isLastInGroup={row.isLastInGroup}
          hasCaption={row.hasCaption}
          actions={actions}
        />
      );
  }
}

export function TimelineItem({ row, isHighlighted, actions }: TimelineItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      testID={isHighlighted ? 'highlighted-entry' : undefined}
      style={[styles.item, isHighlighted && styles.highlighted]}
    >
      {isHighlighted && 'entry' in row && <DaySeparator date={row.entry.occurredAt} hasTime />}
      {renderRow(row, actions)}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  item: { paddingHorizontal: spacing.lg },
  highlighted: {
    marginBottom: spacing.xs,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningContainer,
  },
}));
