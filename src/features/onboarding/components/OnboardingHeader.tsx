import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/src/shared/layout/StackHeader';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/src/theme';

export const ONBOARDING_STEP_COUNT = 3;

interface OnboardingHeaderProps {
  /** Counts from 1. */
  step: number;
  stepCount: number;
  /** Without it there is no back button. */
  onBack?: () => void;
}

export function OnboardingHeader({ step, stepCount, onBack }: OnboardingHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <StackHeader
      back={onBack ? 'arrow' : 'none'}
      onBack={onBack}
      headerCenter={
        <View
          accessible
          role="progressbar"
          aria-label={`Step ${step} of ${stepCount}`}
          style={styles.progress}
        >
          {Array.from({ length: stepCount }, (_, index) => (
            <View key={index} style={[styles.segment, index < step && styles.reached]} />
          ))}
          <Text variant="detail" color="textSecondary" tabular style={styles.count}>
            {step} of {stepCount}
          </Text>
        </View>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
  count: { marginStart: spacing.xs },
}));
