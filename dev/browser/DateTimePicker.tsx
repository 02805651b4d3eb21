import { tz } from '@date-fns/tz';
import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/src/services';
import { Field, useFieldBoxStyles } from '@/src/shared/forms/Field';
import { typography, useColors, useColorSchemeName } from '@/src/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date or time input stands in for the native picker. */
export function DateTimePicker({
  label,
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const colors = useColors();
  const colorScheme = useColorSchemeName();
  const options = { in: tz(timeZone) };
  const formatInput = (date: Date): string => format(date, PATTERNS[mode], options);

  function applyInput(input: string): void {
    const date = mode === 'date' ? input : format(value, PATTERNS.date, options);
    const time = mode === 'time' ? input : format(value, PATTERNS.time, options);
    const result = parse(`${date} ${time}`, `${PATTERNS.date} ${PATTERNS.time}`, value, options);
    if (isValid(result)) onChange(new Date(+result));
  }

  return (
    <Field label={label}>
      <View style={boxStyles.box}>
        <input
          type={mode}
          aria-label={label}
          value={formatInput(value)}
          min={minimumDate && formatInput(minimumDate)}
          max={maximumDate && formatInput(maximumDate)}
          onChange={(event) => applyInput(event.target.value)}
          style={{
            flex: 1,
            border: 'none',
            outline: 'none',
            background: 'none',
            color: colors.text,
            colorScheme,
            fontFamily: typography.input.fontFamily,
            fontSize: typography.input.fontSize,
          }}
        />
      </View>
    </Field>
  );
}
