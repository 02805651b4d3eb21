import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMembers } from '@/src/shared/hooks/useMembers';
import { getFirstName } from '@/src/shared/lib/names';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { useTypingMemberIds } from '../hooks/useTyping';

const AVATAR_SIZE = 24;
const MAX_AVATAR_COUNT = 3;

function describeTyping(names: string[]): string {
  if (names.length > 2) return `${names[0]} and ${names.length - 1} others are replying…`;
  return `${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} replying…`;
}

/** Sits below the list, so it stays visible while scrolled up and re-renders no row. */
export function TypingIndicator({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const { data: members = [] } = useMembers();
  const typingMembers = useTypingMemberIds(conversationId).flatMap((memberId) =>
    members.filter(({ id }) => id === memberId),
  );
  if (typingMembers.length === 0) return null;
  return (
    <View role="status" aria-live="polite" style={styles.indicator}>
      {typingMembers.slice(0, MAX_AVATAR_COUNT).map(({ id, displayName }) => (
        <Avatar key={id} id={id} name={displayName} size={AVATAR_SIZE} />
      ))}
      <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.description}>
        {describeTyping(typingMembers.map(({ displayName }) => getFirstName(displayName)))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  description: { flex: 1, marginStart: spacing.xs },
});
