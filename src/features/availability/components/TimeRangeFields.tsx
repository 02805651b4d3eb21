import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/src/services';
import { spacing } from '@/src/theme';

import { parseClockTime, serializeClockTime, CLOCK_TIME_ZONE } from '../lib/hours';
import type { HoursValues } from '../lib/hours-form';

/** Below this width a picker would wrap its time, so the two are stacked instead. */
const MIN_FIELD_WIDTH = 160;

interface TimeFieldProps {
  control: Control<HoursValues>;
  name: 'start' | 'end';
  label: string;
}

function TimeField({ control, name, label }: TimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { field } = useController({ control, name });
  return (
    <View style={styles.field}>
      <DateTimePicker
        label={label}
        mode="time"
        timeZone={CLOCK_TIME_ZONE}
        value={parseClockTime(field.value)}
        onChange={(date) => field.onChange(serializeClockTime(date))}
      />
    </View>
  );
}

export function TimeRangeFields({ control }: Pick<TimeFieldProps, 'control'>): ReactElement {
  return (
    <View style={styles.fields}>
      <TimeField control={control} name="start" label="Starts" />
      <TimeField control={control} name="end" label="Ends" />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
});
