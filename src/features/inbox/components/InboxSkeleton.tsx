import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/src/shared/feedback/Skeleton';
import { createStyleHook, radius, sizes, spacing } from '@/src/theme';

const NAME_WIDTHS = ['45%', '60%', '40%', '55%', '50%', '35%'] as const;

/** Fills its parent with the list's surface, so the background stays the same when rows arrive. */
export function InboxSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[StyleSheet.absoluteFill, styles.list]}
    >
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={sizes.avatar} height={sizes.avatar} borderRadius={radius.round} />
          <View style={styles.lines}>
            <Skeleton width={width} />
            <Skeleton width="85%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { overflow: 'hidden', backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
