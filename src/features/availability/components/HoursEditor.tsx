import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SCHEDULE_QUERY_KEY, type ScheduleRow } from '@/src/api/schedule';
import { EditorScreen } from '@/src/shared/forms/EditorScreen';
import { SegmentedControl } from '@/src/shared/forms/SegmentedControl';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';
import { useEditorActions } from '@/src/shared/hooks/useEditorActions';
import { Card } from '@/src/shared/ui/Card';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { Section } from '@/src/shared/ui/Section';
import { spacing } from '@/src/theme';

import { useUpdateSchedule } from '../hooks/useSchedule';
import { useTimeZoneName } from '../hooks/useTimeZoneName';
import { formatDayName, formatShortDayName } from '../lib/days';
import { formatHours, isOvernight, type Hours } from '../lib/hours';
import {
  applyHours,
  getDefaultValues,
  getHours,
  hoursSchema,
  listOtherRows,
  removeRow,
  type HoursValues,
} from '../lib/hours-form';
import { DaysField } from './DaysField';
import { TimeRangeFields } from './TimeRangeFields';

const STATE_OPTIONS: { value: Hours['state']; label: string }[] = [
  { value: 'online', label: 'Online' },
  { value: 'offline', label: 'Offline' },
];

interface HoursEditorProps {
  rows: ScheduleRow[];
  /** Undefined while adding. */
  editedRow: ScheduleRow | undefined;
  initialDays: number[];
}

export function HoursEditor({ rows, editedRow, initialDays }: HoursEditorProps): ReactElement {
  const timeZoneName = useTimeZoneName();
  const updateSchedule = useUpdateSchedule();
  const form = useForm<HoursValues>({
    resolver: yupResolver(hoursSchema),
    defaultValues: getDefaultValues(initialDays, editedRow),
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const days = useController({ control, name: 'days' });
  const { field: state } = useController({ control, name: 'state' });
  const { field: isAllDay } = useController({ control, name: 'isAllDay' });
  const { field: replacesOtherHours } = useController({ control, name: 'replacesOtherHours' });
  const values = useWatch({ control }) as HoursValues;
  const actions = useEditorActions({
    form,
    isDirty,
    queryKey: SCHEDULE_QUERY_KEY,
    saveRow: async (submitted) => {
      await updateSchedule((current) => applyHours(current, submitted, editedRow));
      return { id: editedRow?.id ?? '', name: 'Hours' };
    },
    deleteRow: () =>
      updateSchedule((current) => (editedRow ? removeRow(current, editedRow) : current)),
    deletionWarning: editedRow && `${formatHours(editedRow)} will be removed from your schedule.`,
  });

  const otherHours = listOtherRows(rows, values, editedRow).map(
    (row) => `${formatShortDayName(row.day)} ${formatHours(row)}`,
  );
  const overnightHint = isOvernight(getHours(values)) ? 'Ends the next day. ' : '';

  return (
    <EditorScreen
      noun="hours"
      title={editedRow ? 'Edit hours' : 'Add hours'}
      row={editedRow && { id: editedRow.id, name: `${formatDayName(editedRow.day)} hours` }}
      control={control}
      actions={actions}
    >
      <DaysField
        value={days.field.value}
        error={days.fieldState.error?.message}
        onChange={days.field.onChange}
      />
      <ListGroup>
        <SwitchRow title="All day" value={isAllDay.value} onValueChange={isAllDay.onChange} />
      </ListGroup>
      {!isAllDay.value && (
        <Section hint={`${overnightHint}Times are in ${timeZoneName}.`}>
          <TimeRangeFields control={control} />
        </Section>
      )}
      <Section label="During these hours you’re">
        <Card style={styles.stateCard}>
          <SegmentedControl
            label="Status during these hours"
            options={STATE_OPTIONS}
            value={state.value}
            onValueChange={state.onChange}
          />
        </Card>
      </Section>
      {otherHours.length > 0 && (
        <ListGroup>
          <SwitchRow
            title="Replace other hours on these days"
            subtitle={otherHours.join(', ')}
            value={replacesOtherHours.value}
            onValueChange={replacesOtherHours.onChange}
          />
        </ListGroup>
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ stateCard: { padding: spacing.sm } });
