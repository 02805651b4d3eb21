import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/src/shared/feedback/Skeleton';
import { radius, spacing } from '@/src/theme';

export function TimelineSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.bubbles}>
      <Skeleton width="70%" height={64} borderRadius={radius.card} />
      <Skeleton width="55%" height={42} borderRadius={radius.card} style={styles.outbound} />
      <Skeleton width="40%" height={42} borderRadius={radius.card} />
      <Skeleton width="68%" height={64} borderRadius={radius.card} style={styles.outbound} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { flex: 1, justifyContent: 'flex-end', gap: spacing.md, paddingVertical: spacing.lg },
  outbound: { alignSelf: 'flex-end' },
});
