import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/src/shared/lib/haptics';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, radius, sizes, spacing } from '@/src/theme';

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onValueChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onValueChange(option.value);
            }}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="detail"
                weight="bold"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.background },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.tile },
  selected: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
}));
