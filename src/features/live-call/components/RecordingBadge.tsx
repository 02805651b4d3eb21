import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/src/shared/ui/Badge';
import { spacing } from '@/src/theme';

import { useElapsedTime } from '../hooks/useElapsedTime';

export function RecordingBadge({ startedAt }: { startedAt: string }): ReactElement {
  const label = `Recording ${useElapsedTime(startedAt)}`;
  return <Badge size="large" tone="recording" dot label={label} style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs, paddingVertical: spacing.xs } });
