import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/src/shared/ui/Text';
import { useColors } from '@/src/theme';

import { countDoneSteps, type Step } from '../lib/steps';

const VARIANTS = {
  small: { size: 44, strokeWidth: 4, textVariant: 'caption' },
  large: { size: 68, strokeWidth: 6, textVariant: 'heading' },
} as const;
const TRACK_OPACITY = 0.3;

interface ProgressRingProps {
  steps: Step[];
  variant: keyof typeof VARIANTS;
}

/** The share of `steps` that is done, for a brand card. */
export function ProgressRing({ steps, variant }: ProgressRingProps): ReactElement {
  const colors = useColors();
  const { size, strokeWidth, textVariant } = VARIANTS[variant];
  const doneCount = countDoneSteps(steps);
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      accessible
      role="img"
      aria-label={`${doneCount} of ${steps.length} steps done`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arcs}>
        <Circle {...circle} stroke={colors.onBrandSecondary} strokeOpacity={TRACK_OPACITY} />
        {doneCount > 0 && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(circumference * doneCount) / steps.length, circumference]}
          />
        )}
      </Svg>
      <Text variant={textVariant} weight="bold" color="onBrand" tabular allowFontScaling={false}>
        {doneCount}/{steps.length}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
