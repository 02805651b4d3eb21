import { addDays } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { useServices } from '@/src/services';
import { ChoiceRow } from '@/src/shared/forms/ChoiceRow';
import { FieldError } from '@/src/shared/forms/Field';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';
import { useNow } from '@/src/shared/hooks/useNow';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { ListGroup } from '@/src/shared/ui/ListGroup';

import { MAX_SCHEDULE_DAY_COUNT, type ScheduleValues } from '../lib/schedule-form';
import { formatSendTime, type Preset } from '../lib/send-time';

interface ScheduleFieldsProps {
  control: Control<ScheduleValues>;
  presets: Preset[];
}

export function ScheduleFields({ control, presets }: ScheduleFieldsProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { timeZone } = useBusiness();
  const now = useNow();
  const [isCustom, setIsCustom] = useState(false);
  const { field: sendAt, fieldState } = useController({ control, name: 'sendAt' });
  const { field: sendsRegardless } = useController({ control, name: 'sendsRegardless' });
  const pickerProps = { value: sendAt.value, timeZone, onChange: sendAt.onChange };

  return (
    <>
      <ListGroup>
        {presets.map((preset) => (
          <ChoiceRow
            key={preset.label}
            role="radio"
            title={preset.label}
            subtitle={formatSendTime(preset.sendAt, now, timeZone)}
            checked={!isCustom && +preset.sendAt === +sendAt.value}
            onPress={() => {
              setIsCustom(false);
              sendAt.onChange(preset.sendAt);
            }}
          />
        ))}
        <ChoiceRow
          role="radio"
          title="Pick a date and time"
          subtitle={isCustom ? formatSendTime(sendAt.value, now, timeZone) : undefined}
          checked={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </ListGroup>
      {isCustom && (
        <>
          <DateTimePicker
            {...pickerProps}
            mode="date"
            label="Date"
            minimumDate={new Date(now)}
            maximumDate={addDays(now, MAX_SCHEDULE_DAY_COUNT)}
          />
          <DateTimePicker {...pickerProps} mode="time" label="Time" />
        </>
      )}
      <FieldError message={fieldState.error?.message} />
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
