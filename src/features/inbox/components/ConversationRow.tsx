import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation, InboxFilter } from '@/src/api/conversations';
import { useDraftPreview } from '@/src/features/conversation/hooks/useDraftPreview';
import { useHasUnsentText } from '@/src/features/conversation/hooks/useHasUnsentText';
import { CountBadge } from '@/src/shared/ui/Badge';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import type { RowAction } from '../hooks/useRowActions';
import type { RowLabels } from '../hooks/useRowLabels';
import { describePreview } from '../lib/preview';
import { RowFrame } from './RowFrame';

const MARKER_COLORS = { failure: 'error', review: 'warning' } as const;

interface ConversationRowProps {
  conversation: Conversation;
  filter: InboxFilter;
  labels: RowLabels;
  actions: RowAction[];
  disabled: boolean;
  onLongPress: () => void;
}

export function ConversationRow({
  conversation,
  filter,
  labels,
  actions,
  disabled,
  onLongPress,
}: ConversationRowProps): ReactElement {
  const { id, unreadCount } = conversation;
  const draft = useDraftPreview(id);
  const hasUnsentText = useHasUnsentText(id);
  const { text, icon, marker } = describePreview(conversation, { labels, draft, hasUnsentText });
  const isUnread = unreadCount > 0;
  const regularColor = isUnread ? 'text' : 'textSecondary';
  const color = marker && marker !== 'draft' ? MARKER_COLORS[marker] : regularColor;
  const waitingSince = filter === 'needs_reply' ? conversation.waitingSince : null;

  return (
    <RowFrame
      conversation={conversation}
      labels={labels}
      timeLabel={
        waitingSince
          ? labels.formatWait(waitingSince)
          : labels.formatTimestamp(conversation.lastActivityAt)
      }
      timeColor={waitingSince ? 'warning' : undefined}
      hasDoneMarker={filter !== 'done'}
      summary={[isUnread && `${unreadCount} unread`, marker === 'draft' && 'Draft', text]
        .filter(Boolean)
        .join(', ')}
      isUnread={isUnread}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
      disabled={disabled}
      onPress={() => router.navigate(`/conversations/${id}`)}
      onLongPress={onLongPress}
    >
      <View style={styles.preview}>
        {icon && <Icon name={icon} size={16} color={color} />}
        {marker === 'draft' && (
          <Text color="error" weight="bold">
            Draft
          </Text>
        )}
        <Text color={color} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        <CountBadge count={unreadCount} variant="inline" />
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
