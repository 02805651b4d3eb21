import type { ReactElement } from 'react';

import type { Schedule, ScheduledTextChanges } from '@/src/api/scheduled-texts';
import { Sheet, type SheetProps } from '@/src/shared/feedback/Sheet';
import { FieldError } from '@/src/shared/forms/Field';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { useBusiness } from '@/src/shared/hooks/useSession';

import { useScheduleForm } from '../hooks/useScheduleForm';
import { describeTimeZone } from '../lib/schedule-labels';
import { ScheduleFields } from './ScheduleFields';

interface ScheduleSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  body: string;
  saveText: (changes: ScheduledTextChanges) => Promise<Schedule>;
  onSaved: () => void;
}

export function ScheduleSheet({
  body,
  saveText,
  onSaved,
  ...sheetProps
}: ScheduleSheetProps): ReactElement {
  const { timeZone } = useBusiness();
  const { form, presets, submitForm } = useScheduleForm({ text: { body }, saveText, onSaved });
  const { errors, isSubmitting } = form.formState;
  return (
    <Sheet
      {...sheetProps}
      title="Send later"
      subtitle={describeTimeZone(timeZone)}
      footer={
        <FormFooter
          control={form.control}
          label="Schedule"
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FieldError message={errors.body?.message} />
      <ScheduleFields control={form.control} presets={presets} />
    </Sheet>
  );
}
