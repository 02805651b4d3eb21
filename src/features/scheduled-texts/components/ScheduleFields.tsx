import { addDays } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/src/services';
import { ChoiceRow } from '@/src/shared/forms/ChoiceRow';
import { FieldError } from '@/src/shared/forms/Field';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';
import { useNow } from '@/src/shared/hooks/useNow';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { Button } from '@/src/shared/ui/Button';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { MAX_SCHEDULE_DAY_COUNT, type ScheduleValues } from '../lib/schedule-form';
import { formatSendTime, type Presets } from '../lib/send-time';

interface ScheduleFieldsProps {
  control: Control<ScheduleValues>;
  presets: Presets;
}

export function ScheduleFields({ control, presets }: ScheduleFieldsProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { timeZone } = useBusiness();
  const now = useNow();
  const [isCustom, setIsCustom] = useState(false);
  const { field: sendAt, fieldState } = useController({ control, name: 'sendAt' });
  const { field: sendsRegardless } = useController({ control, name: 'sendsRegardless' });
  const pickerProps = { value: sendAt.value, timeZone, onChange: sendAt.onChange };

  function showPresets(): void {
    setIsCustom(false);
    sendAt.onChange(presets[0].sendAt);
  }

  return (
    <>
      <FieldError message={fieldState.error?.message} />
      {isCustom ? (
        <>
          <View style={styles.summary}>
            <Text variant="rowTitle" aria-live="polite" style={styles.summaryTime}>
              {formatSendTime(sendAt.value, now, timeZone)}
            </Text>
            <Button label="Suggestions" variant="tonal" size="small" onPress={showPresets} />
          </View>
          <DateTimePicker
            {...pickerProps}
            mode="date"
            label="Date"
            minimumDate={new Date(now)}
            maximumDate={addDays(now, MAX_SCHEDULE_DAY_COUNT)}
          />
          <DateTimePicker {...pickerProps} mode="time" label="Time" />
        </>
      ) : (
        <ListGroup>
          {presets.map((preset) => (
            <ChoiceRow
              key={preset.label}
              role="radio"
              title={preset.label}
              subtitle={formatSendTime(preset.sendAt, now, timeZone)}
              checked={+preset.sendAt === +sendAt.value}
              onPress={() => sendAt.onChange(preset.sendAt)}
            />
          ))}
          <ListRow title="Pick a date and time" chevron onPress={() => setIsCustom(true)} />
        </ListGroup>
      )}
      <ListGroup>
        <SwitchRow
          title="Send even if they write first"
          subtitle="When off, a new text from them holds yours for review."
          value={sendsRegardless.value}
          onValueChange={sendsRegardless.onChange}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summaryTime: { flex: 1 },
});
