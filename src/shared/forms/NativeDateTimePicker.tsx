import { tz } from '@date-fns/tz';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns';
import { use, useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '@/src/services';
import { ParentSheetContext } from '@/src/shared/feedback/sheet-presence';
import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';
import { useColors, useColorSchemeName } from '@/src/theme';

import { Field } from './Field';
import { SelectField } from './SelectField';

const FIELD_MODES = {
  date: { icon: 'calendar-outline', pattern: 'EEEE, MMMM d, yyyy' },
  time: { icon: 'clock-outline', pattern: 'h:mm a' },
} as const;

function InlinePicker({ label, timeZone, onChange, ...props }: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const colorSchemeName = useColorSchemeName();
  // The inline time picker presents a popover. A sheet that unmounts beneath it, as for an incoming
  // call, stays on the screen and blocks every touch. The spinner presents nothing.
  const isInSheet = use(ParentSheetContext) !== null;
  return (
    <Field label={label}>
      <NativePicker
        {...props}
        accessibilityLabel={label}
        display={isInSheet && props.mode === 'time' ? 'spinner' : 'inline'}
        timeZoneName={timeZone}
        accentColor={colors.primary}
        themeVariant={colorSchemeName}
        onValueChange={(_event, date) => onChange(date)}
        style={styles.picker}
      />
    </Field>
  );
}

function DialogPicker({ label, timeZone, onChange, ...props }: DateTimePickerProps): ReactElement {
  const { mode } = props;
  const { icon, pattern } = FIELD_MODES[mode];
  const isScreenFocused = useIsScreenFocused();

  // The dialog has its own window, which would cover an incoming call.
  useEffect(() => {
    if (!isScreenFocused) void DateTimePickerAndroid.dismiss(mode);
  }, [isScreenFocused, mode]);

  return (
    <SelectField
      label={label}
      icon={icon}
      value={format(props.value, pattern, { in: tz(timeZone) })}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...props,
          timeZoneName: timeZone,
          onValueChange: (_event, date) => onChange(date),
        })
      }
    />
  );
}

/** An entry point passes this as `Services.DateTimePicker`, which is what screens use. */
export const NativeDateTimePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
