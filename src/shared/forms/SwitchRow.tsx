import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/src/shared/lib/haptics';
import { ListRow, type ListRowProps } from '@/src/shared/ui/ListRow';
import { createStyleHook, motion, radius } from '@/src/theme';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'titleWeight' | 'subtitle' | 'leading' | 'disabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A ListGroup row that toggles when any part of it is pressed. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      numberOfLines={4}
      trailing={<Switch value={value} />}
      onPress={() => {
        playSelectionHaptic();
        onValueChange(!value);
      }}
    />
  );
}

function Switch({ value }: { value: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.fast }) }],
  }));
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.switchOn },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.switchThumb,
  },
}));
