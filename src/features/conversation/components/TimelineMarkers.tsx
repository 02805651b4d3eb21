import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimelineEntry } from '@/src/api/timeline';
import { useNow } from '@/src/shared/hooks/useNow';
import { useCurrentMember } from '@/src/shared/hooks/useSession';
import { formatDay, formatDayAndTime, formatTime } from '@/src/shared/lib/date-time';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, spacing } from '@/src/theme';

import { describeEvent, EVENT_ICONS, type EventKind } from '../lib/event-description';

export function DaySeparator({ date, hasTime }: { date: string; hasTime?: boolean }): ReactElement {
  const styles = useStyles();
  const now = useNow();
  return (
    <View style={styles.marker}>
      <Text role="heading" variant="caption" weight="bold" color="textSecondary">
        {hasTime ? formatDayAndTime(date, now) : formatDay(date, now)}
      </Text>
    </View>
  );
}

export function UnreadDivider(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={styles.rule} />
      <Text role="heading" variant="caption" weight="bold" color="primary">
        New messages
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

export function EventLine({
  kind,
  entry,
}: {
  kind: EventKind;
  entry: TimelineEntry;
}): ReactElement {
  const styles = useStyles();
  const description = describeEvent(kind, entry, useCurrentMember().id);
  return (
    <View style={styles.marker}>
      <Icon name={EVENT_ICONS[kind]} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.description}>
        {`${description} · ${formatTime(entry.occurredAt)}`}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.primary },
  description: { flexShrink: 1 },
}));
