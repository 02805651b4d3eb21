import { View } from 'react-native';

import { playSelectionHaptic } from '@/src/shared/lib/haptics';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, maxFontScale, radius, spacing } from '@/src/theme';

interface StepperProps {
  /** Completes the accessible names: "ring time" gives "Increase ring time". */
  label: string;
  value: number;
  onValueChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** Follows the value, such as "s". */
  unit?: string;
}

export function Stepper({ label, value, onValueChange, min, max, step = 1, unit }: StepperProps) {
  const styles = useStyles();

  function changeValue(delta: number): void {
    playSelectionHaptic();
    onValueChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        color="primary"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text
        aria-live="polite"
        weight="bold"
        align="center"
        tabular
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.value}
      >
        {unit ? `${value} ${unit}` : value}
      </Text>
      <IconButton
        icon="plus"
        color="primary"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  value: { minWidth: 32 },
}));
