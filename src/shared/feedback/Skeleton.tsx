import { useEffect } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/src/shared/ui/Card';
import { createStyleHook, opacity, radius, sizes, spacing } from '@/src/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.small,
  style,
}: SkeletonProps) {
  const styles = useStyles();
  const pulse = useSharedValue(1);
  useEffect(() => {
    pulse.set(withRepeat(withTiming(opacity.disabled, { duration: PULSE_DURATION_MS }), -1, true));
  }, [pulse]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulse.get() }));
  return (
    <Animated.View style={[styles.block, { width, height, borderRadius }, style, pulseStyle]} />
  );
}

export function ListSkeleton({
  rowCount = 5,
  avatar = true,
}: {
  rowCount?: number;
  avatar?: boolean;
}) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Card style={styles.list}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {avatar && (
              <Skeleton width={sizes.avatar} height={sizes.avatar} borderRadius={radius.round} />
            )}
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '60%' : '45%'} />
              <Skeleton width={index % 2 === 0 ? '40%' : '70%'} height={10} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  block: { backgroundColor: colors.border },
  list: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
