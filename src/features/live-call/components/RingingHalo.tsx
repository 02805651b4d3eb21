import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { callColors, radius } from '@/src/theme';

const PULSE_DURATION_MS = 900;

/** Two rings that pulse behind their parent's content. Reanimated honours reduced motion. */
export function RingingHalo(): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(progress);
  }, [progress]);

  const innerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1.15 + progress.get() * 0.1 }],
  }));
  const outerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1.35 + progress.get() * 0.2 }],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, outerStyle]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, innerStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radius.round, backgroundColor: callColors.halo },
});
