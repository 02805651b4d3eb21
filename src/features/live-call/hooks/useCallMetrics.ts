import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/src/theme';

const COMPACT_HEIGHT_LIMIT = 760;
const REGULAR_METRICS = {
  controlSize: sizes.callControl,
  avatarSize: 112,
  rowGap: spacing.md,
  controlGap: spacing.xl,
  blockGap: spacing.xxxl,
};
const COMPACT_METRICS = {
  controlSize: 60,
  avatarSize: 80,
  rowGap: spacing.sm,
  controlGap: spacing.md,
  blockGap: spacing.lg,
};

/** Sizes for the call screens and keypad, reduced on short phones so that every control fits. */
export function useCallMetrics(): Record<keyof typeof REGULAR_METRICS, number> {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT ? COMPACT_METRICS : REGULAR_METRICS;
}
