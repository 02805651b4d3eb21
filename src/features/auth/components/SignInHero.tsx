import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/src/shared/ui/Avatar';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { callColors, createStyleHook, radius, spacing } from '@/src/theme';

const CIRCLE_SIZE = 40;

/** A decorative call, greeting and text. `compact` draws only the call. */
export function SignInHero({ compact }: { compact: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Card variant="brand" style={[styles.hero, compact && styles.compact]}>
        <View style={styles.call}>
          <Avatar name="Dana Whitfield" size={CIRCLE_SIZE} />
          <View style={styles.caller}>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              Business call · Main line
            </Text>
            <Text variant="rowTitle" weight="bold" numberOfLines={1}>
              Dana Whitfield
            </Text>
          </View>
          <View style={styles.answer}>
            <Icon name="phone" size={20} color="onBrand" />
          </View>
        </View>
        {!compact && (
          <>
            <View style={[styles.bubble, styles.greeting]}>
              <Icon name="room-service" size={18} color="onAccent" />
              <Text color="onAccent" style={styles.bubbleText}>
                “Press 1 for bookings, or 2 for billing.”
              </Text>
            </View>
            <View style={[styles.bubble, styles.reply]}>
              <Text color="onBrand" style={styles.bubbleText}>
                You’re booked for 2 PM. See you then!
              </Text>
            </View>
          </>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  hero: { gap: 10 },
  compact: { padding: spacing.sm },
  call: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  caller: { flex: 1 },
  answer: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: callColors.answer,
  },
  bubble: {
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  bubbleText: { flexShrink: 1 },
  greeting: { alignSelf: 'flex-start', borderBottomStartRadius: 6, backgroundColor: colors.accent },
  reply: { alignSelf: 'flex-end', borderBottomEndRadius: 6, backgroundColor: callColors.control },
}));
