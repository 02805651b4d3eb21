import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Message, TimelineEntry } from '@/src/api/timeline';
import { MessageAttachments } from '@/src/features/photos/components/MessageAttachments';
import { playTapHaptic } from '@/src/shared/lib/haptics';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, opacity, spacing } from '@/src/theme';

import { BUBBLE_STYLE, JOINED_CORNER_RADIUS } from '../lib/bubble-style';
import { describeMessageState } from '../lib/message-status';
import { useOutboxItem } from '../lib/outbox-store';
import type { TimelineActions } from '../lib/timeline-actions';
import { LinkedText } from './LinkedText';
import { FailureCaption, MessageCaption, OptOutPrompt } from './MessageCaption';

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'Message details' }];

interface MessageBubbleProps {
  entry: TimelineEntry;
  message: Message;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  hasCaption: boolean;
  actions: TimelineActions;
}

export function MessageBubble({
  entry,
  message,
  isFirstInGroup,
  isLastInGroup,
  hasCaption,
  actions,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const outboxItem = useOutboxItem(entry.id);
  const attachments = outboxItem?.kind === 'text' ? outboxItem.photos : message.attachments;
  const { retryText, deleteText } = actions;
  const isInbound = message.direction === 'in';
  const isFailed = message.state === 'failed';

  function openDetails(): void {
    playTapHaptic();
    actions.openDetails(entry.id);
  }

  return (
    <View style={[styles.row, !isInbound && styles.outboundRow, isLastInGroup && styles.groupEnd]}>
      <MessageAttachments attachments={attachments} onLongPress={openDetails} />
      {(message.body !== '' || attachments.length === 0) && (
        <Pressable
          onLongPress={openDetails}
          accessibilityActions={LONG_PRESS_ACTIONS}
          onAccessibilityAction={openDetails}
          style={({ pressed }) => [
            styles.bubble,
            isInbound ? styles.inbound : styles.outbound,
            !isFirstInGroup && (isInbound ? styles.inboundJoined : styles.outboundJoined),
            attachments.length > 0 && styles.belowAttachments,
            isFailed && styles.failed,
            pressed && styles.pressed,
          ]}
        >
          {message.body === '' ? (
            <Text color="textSecondary">This message arrived empty</Text>
          ) : (
            <LinkedText
              body={message.body}
              color={isInbound || isFailed ? 'text' : 'onPrimary'}
              onLinkPress={actions.openLink}
              onLongPress={openDetails}
            />
          )}
        </Pressable>
      )}
      {isFailed ? (
        <FailureCaption
          description={outboxItem?.failure ?? describeMessageState(message)}
          onRetry={retryText && (() => retryText(entry.id))}
          onDelete={() => deleteText(entry.id)}
        />
      ) : (
        hasCaption && <MessageCaption entry={entry} message={message} />
      )}
      {message.isPossibleOptOut && actions.optOut && <OptOutPrompt onOptOut={actions.optOut} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { alignItems: 'flex-start', paddingBottom: spacing.xs },
  outboundRow: { alignItems: 'flex-end' },
  groupEnd: { paddingBottom: spacing.sm },
  bubble: BUBBLE_STYLE,
  inbound: {
    borderBottomStartRadius: JOINED_CORNER_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outbound: {
    borderBottomEndRadius: JOINED_CORNER_RADIUS,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  inboundJoined: { borderTopStartRadius: JOINED_CORNER_RADIUS },
  outboundJoined: { borderTopEndRadius: JOINED_CORNER_RADIUS },
  belowAttachments: { marginTop: spacing.xs },
  failed: { borderColor: colors.errorContainer, backgroundColor: colors.errorContainer },
  pressed: { opacity: opacity.pressed },
}));
