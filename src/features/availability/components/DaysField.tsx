import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from '@/src/shared/forms/Field';
import { useIsNarrowScreen } from '@/src/shared/hooks/useIsNarrowScreen';
import { playSelectionHaptic } from '@/src/shared/lib/haptics';
import { Chip } from '@/src/shared/ui/Chip';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, maxFontScale, radius, sizes, spacing } from '@/src/theme';

import { ALL_DAYS, formatDayName, formatShortDayName, WEEKDAYS, WEEKEND_DAYS } from '../lib/days';

const SHORTCUTS = [
  { label: 'Weekdays', days: WEEKDAYS },
  { label: 'Weekend', days: WEEKEND_DAYS },
  { label: 'Every day', days: ALL_DAYS },
];

interface DaysFieldProps {
  /** In the order of `ALL_DAYS`. */
  value: number[];
  error?: string;
  onChange: (days: number[]) => void;
}

export function DaysField({ value, error, onChange }: DaysFieldProps): ReactElement {
  const styles = useStyles();
  // Seven touch targets of 44 dp do not fit in one row of a narrow screen.
  const isSingleRow = !useIsNarrowScreen();

  function toggleDay(toggledDay: number): void {
    playSelectionHaptic();
    onChange(ALL_DAYS.filter((day) => value.includes(day) !== (day === toggledDay)));
  }

  return (
    <Field label="Days" error={error}>
      <View style={styles.days}>
        {ALL_DAYS.map((day) => {
          const isSelected = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={formatDayName(day)}
              aria-checked={isSelected}
              onPress={() => toggleDay(day)}
              style={[styles.touchTarget, isSingleRow ? styles.singleRowCell : styles.wrappedCell]}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text
                  variant="caption"
                  weight="bold"
                  color={isSelected ? 'onPrimary' : 'textSecondary'}
                  maxFontSizeMultiplier={maxFontScale.compact}
                >
                  {formatShortDayName(day)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(({ label, days }) => (
          <Chip
            key={label}
            label={label}
            selected={days.join() === value.join()}
            onPress={() => onChange(days)}
          />
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: -spacing.xxs,
  },
  touchTarget: { paddingHorizontal: spacing.xxs },
  singleRowCell: { flex: 1 },
  // Five cells a row put the weekdays above the weekend.
  wrappedCell: { width: '20%' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
}));
