import { minutesInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, radius, spacing } from '@/src/theme';

import type { DaySegment } from '../lib/day-summary';

function convertToPercentage(minuteCount: number): `${number}%` {
  return `${(100 * minuteCount) / minutesInDay}%`;
}

/** One day from midnight to midnight. Online hours are filled, and offline hours are outlined. */
export function DayBar({ segments }: { segments: DaySegment[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {segments.map(({ row, startMinute, endMinute }) => (
        <View
          key={row.id}
          style={[
            styles.segment,
            styles[row.state],
            {
              start: convertToPercentage(startMinute),
              width: convertToPercentage(endMinute - startMinute),
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flex: 1,
    height: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.primaryContainer,
  },
  segment: {
    position: 'absolute',
    height: '100%',
    minWidth: spacing.xs,
    borderRadius: radius.round,
  },
  online: { backgroundColor: colors.success },
  offline: { borderWidth: 1.5, borderColor: colors.textSecondary },
}));
