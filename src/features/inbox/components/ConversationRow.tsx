import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@/src/api/conversations';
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

interface ConversationRowProps {
  conversation: Conversation;
  labels: RowLabels;
  actions: RowAction[];
  onLongPress: () => void;
}

export function ConversationRow({
  conversation,
  labels,
  actions,
  onLongPress,
}: ConversationRowProps): ReactElement {
  const { id, preview, unreadCount } = conversation;
  const draft = useDraftPreview(id);
  const hasUnsentText = useHasUnsentText(id);
  const authorName = labels.getAuthorName(preview?.authorId ?? null);
  const { text, icon, marker } = describePreview(preview, { authorName, draft, hasUnsentText });
  const isUnread = unreadCount > 0;
  const regularColor = isUnread ? 'text' : 'textSecondary';
  const color = marker === 'failure' ? 'error' : regularColor;

  return (
    <RowFrame
      conversation={conversation}
      labels={labels}
      timestamp={conversation.lastActivityAt}
      summary={[isUnread && `${unreadCount} unread`, marker === 'draft' && 'Draft', text]
        .filter(Boolean)
        .join(', ')}
      isUnread={isUnread}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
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
