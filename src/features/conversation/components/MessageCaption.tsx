import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message, TimelineEntry } from '@/src/api/timeline';
import { useCurrentMember } from '@/src/shared/hooks/useSession';
import { formatTime } from '@/src/shared/lib/date-time';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { describeActorBriefly } from '../lib/actor-name';
import { describeMessageState } from '../lib/message-status';
import { InlineAction } from './InlineAction';

interface MessageCaptionProps {
  entry: TimelineEntry;
  message: Message;
}

/** Reads "Theo · 9:38 AM · Delivered" under an outbound text, and the time under an inbound one. */
export function MessageCaption({ entry, message }: MessageCaptionProps): ReactElement {
  const sender = describeActorBriefly(entry, useCurrentMember().id);
  const time = formatTime(entry.occurredAt);
  return (
    <Text variant="caption" color="textSecondary" style={styles.caption}>
      {message.direction === 'in' ? time : `${sender} · ${time} · ${describeMessageState(message)}`}
    </Text>
  );
}

interface FailureCaptionProps {
  description: string;
  onRetry: (() => void) | undefined;
  onDelete: () => void;
}

export function FailureCaption({
  description,
  onRetry,
  onDelete,
}: FailureCaptionProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name="alert-circle" size={16} color="error" />
      <Text role="alert" variant="caption" color="error" style={styles.description}>
        {description}
      </Text>
      {onRetry && <InlineAction label="Retry" color="error" onPress={onRetry} />}
      <InlineAction label="Delete" color="textSecondary" onPress={onDelete} />
    </View>
  );
}

export function OptOutPrompt({ onOptOut }: { onOptOut: () => void }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name="hand-back-left-outline" size={16} color="warning" />
      <Text variant="caption" color="warning" style={styles.description}>
        Asking not to be texted?
      </Text>
      <InlineAction label="Opt them out" onPress={onOptOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  description: { flexShrink: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
