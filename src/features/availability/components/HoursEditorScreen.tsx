import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { ScheduleRow } from '@/src/api/schedule';
import { EditorPlaceholder } from '@/src/shared/components/EditorPlaceholder';

import { useSchedule } from '../hooks/useSchedule';
import { ALL_DAYS } from '../lib/days';
import { HoursEditor } from './HoursEditor';

/** Edits the row `id`, or adds hours with `day` preselected. */
export function HoursEditorScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; day?: string }>();
  const scheduleQuery = useSchedule();
  const rows = scheduleQuery.data;

  // Each save gives the rows new ids, so the row is kept from the first render that finds it.
  const [editedRow, setEditedRow] = useState<ScheduleRow>();
  const requestedRow = rows?.find((row) => row.id === params.id);
  if (requestedRow && !editedRow) setEditedRow(requestedRow);

  if (!rows || (params.id && !editedRow)) {
    return (
      <EditorPlaceholder
        title="Hours"
        query={scheduleQuery}
        notFound={{ icon: 'calendar-clock-outline', title: 'Your schedule has changed' }}
      />
    );
  }
  const initialDays = ALL_DAYS.filter((day) => day === (editedRow?.day ?? Number(params.day)));
  return <HoursEditor rows={rows} editedRow={editedRow} initialDays={initialDays} />;
}
