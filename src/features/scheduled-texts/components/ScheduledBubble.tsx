import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScheduledText } from '@/src/api/scheduled-texts';
import { InlineAction } from '@/src/features/conversation/components/InlineAction';
import { BUBBLE_STYLE, JOINED_CORNER_RADIUS } from '@/src/features/conversation/lib/bubble-style';
import { useMemberNames } from '@/src/shared/hooks/useMemberNames';
import { useNow } from '@/src/shared/hooks/useNow';
import { useBusiness, useCurrentMember } from '@/src/shared/hooks/useSession';
import { getFirstName } from '@/src/shared/lib/names';
import { Icon } from '@/src/shared/ui/Icon';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, spacing } from '@/src/theme';

import { useIsSent } from '../hooks/useIsSent';
import { REVIEW_REASONS } from '../lib/schedule-labels';
import { formatSendTime } from '../lib/send-time';

interface ScheduledBubbleProps {
  conversationId: string;
  text: ScheduledText;
  canText: boolean;
  onEdit: () => void;
  onOpenMenu: () => void;
  onSend: () => void;
  onDelete: () => void;
}

export function ScheduledBubble({
  conversationId,
  text,
  canText,
  onEdit,
  onOpenMenu,
  onSend,
  onDelete,
}: ScheduledBubbleProps): ReactElement | null {
  const styles = useStyles();
  const now = useNow();
  const { timeZone } = useBusiness();
  const isOwnText = useCurrentMember().id === text.authorId;
  const author = useMemberNames().find(({ id }) => id === text.authorId);
  if (useIsSent(conversationId, text.id)) return null;

  const authorName = isOwnText ? 'You' : author && getFirstName(author.displayName);
  const time = formatSendTime(text.sendAt, now, timeZone);
  const caption = authorName ? `${authorName} · ${time}` : time;

  if (text.reviewReason) {
    return (
      <View testID="scheduled-text" style={styles.row}>
        <View style={[styles.bubble, styles.reviewBubble]}>
          <View style={styles.line}>
            <Icon name="clock-alert-outline" size={16} color="warning" />
            <Text variant="detail" weight="bold" color="warning" style={styles.caption}>
              Not sent · needs review
            </Text>
          </View>
          <Text variant="message">{text.body}</Text>
        </View>
        <Text role="alert" variant="caption" color="warning" align="right" style={styles.reason}>
          {REVIEW_REASONS[text.reviewReason]}
        </Text>
        <Text variant="caption" color="textSecondary" align="right" style={styles.caption}>
          {caption}
        </Text>
        <View style={[styles.line, styles.actions, styles.wrap]}>
          {canText && (
            <>
              <InlineAction label="Send now" onPress={onSend} />
              <InlineAction label="Reschedule" onPress={onEdit} />
            </>
          )}
          <InlineAction label="Delete" color="error" onPress={onDelete} />
        </View>
      </View>
    );
  }

  return (
    <View testID="scheduled-text" style={styles.row}>
      <View style={styles.bubble}>
        <Text variant="message">{text.body}</Text>
      </View>
      <View style={[styles.line, styles.actions]}>
        <Icon name="clock-outline" size={14} color="textSecondary" />
        <Text
          aria-label={`Scheduled: ${caption}`}
          variant="caption"
          color="textSecondary"
          style={styles.caption}
        >
          {caption}
        </Text>
        <InlineAction label="Edit" onPress={onEdit} />
        <IconButton
          icon="dots-horizontal"
          label="Scheduled text options"
          color="textSecondary"
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { alignItems: 'flex-end' },
  bubble: {
    ...BUBBLE_STYLE,
    gap: spacing.xxs,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    borderBottomEndRadius: JOINED_CORNER_RADIUS,
  },
  reviewBubble: { borderColor: colors.warning, backgroundColor: colors.surface },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end', marginTop: -spacing.sm },
  wrap: { flexWrap: 'wrap' },
  caption: { flexShrink: 1, paddingHorizontal: spacing.xs },
  reason: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  menuButton: { marginEnd: -spacing.sm },
}));
