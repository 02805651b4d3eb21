import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/src/shared/ui/Text';
import { useColors } from '@/src/theme';

import { countSteps, type Step } from '../lib/steps';

const VARIANTS = {
  small: { size: 44, strokeWidth: 4, textVariant: 'caption' },
  large: { size: 68, strokeWidth: 6, textVariant: 'heading' },
} as const;
const TRACK_OPACITY = 0.3;

interface ProgressRingProps {
  steps: Step[];
  variant: keyof typeof VARIANTS;
}

/** The share of `steps` that is done, then the share in progress, for a brand card. */
export function ProgressRing({ steps, variant }: ProgressRingProps): ReactElement {
  const colors = useColors();
  const { size, strokeWidth, textVariant } = VARIANTS[variant];
  const doneCount = countSteps(steps, 'done');
  const waitingCount = countSteps(steps, 'waiting');
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  function renderArc(stepCount: number, color: string): ReactElement {
    const dashes = [(circumference * stepCount) / steps.length, circumference];
    return <Circle {...circle} stroke={color} strokeLinecap="round" strokeDasharray={dashes} />;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${doneCount} of ${steps.length} steps done`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arcs}>
        <Circle {...circle} stroke={colors.onBrandSecondary} strokeOpacity={TRACK_OPACITY} />
        {waitingCount > 0 && renderArc(doneCount + waitingCount, colors.onBrandSecondary)}
        {doneCount > 0 && renderArc(doneCount, colors.accent)}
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
