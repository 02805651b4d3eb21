import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, sizes, spacing } from '@/src/theme';

import type { DaySegment } from '../lib/day-summary';
import { formatDayName, formatShortDayName } from '../lib/days';
import { DayBar } from './DayBar';

/** The text columns have the same width in every row, so that the bars share one scale. */
const DAY_NAME_WIDTH = 38;
const LABELS_WIDTH = 128;
const EMPTY_LABEL = 'No hours';

interface DayRowProps {
  day: number;
  segments: DaySegment[];
  onPress: () => void;
}

export function DayRow({ day, segments, onPress }: DayRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const summary = segments.map((segment) => segment.label).join(', ') || EMPTY_LABEL;
  return (
    <Touchable
      aria-label={`${formatDayName(day)}: ${summary}`}
      feedback="tint"
      onPress={() => onPress()}
      style={styles.row}
    >
      <Text variant="rowTitle" style={{ width: DAY_NAME_WIDTH * fontScale }}>
        {formatShortDayName(day)}
      </Text>
      <DayBar segments={segments} />
      <View style={[styles.labels, { width: LABELS_WIDTH * fontScale }]}>
        {segments.map(({ row, label }) => (
          <Text
            key={row.id}
            variant="detail"
            align="right"
            color={row.day === day && row.state === 'online' ? 'text' : 'textSecondary'}
          >
            {label}
          </Text>
        ))}
        {segments.length === 0 && (
          <Text variant="detail" align="right" color="textSecondary">
            {EMPTY_LABEL}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  labels: { maxWidth: '48%' },
}));
