import { View } from 'react-native';

import { createStyleHook, radius } from '@/src/theme';

const BAR_COUNT = 44;
const BAR_WIDTH = 4;
const METER_HEIGHT = 72;

/** Draws the latest `levels`, each from 0 to 1, filling from the left and then scrolling. */
export function LevelMeter({ levels }: { levels: number[] }) {
  const styles = useStyles();
  const visibleLevels = levels.slice(-BAR_COUNT);
  return (
    <View accessible role="img" aria-label="Microphone level" style={styles.meter}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const level = visibleLevels[index];
        const height = Math.max(BAR_WIDTH, (level ?? 0) * METER_HEIGHT);
        return (
          <View
            key={index}
            style={[styles.bar, level !== undefined && styles.filled, { height }]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  meter: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: METER_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.round, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary },
}));
