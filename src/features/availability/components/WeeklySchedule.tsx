import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { ScheduleRow } from '@/src/api/schedule';
import { ActionSheet, type SheetAction } from '@/src/shared/feedback/ActionSheet';
import { Button } from '@/src/shared/ui/Button';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { Section } from '@/src/shared/ui/Section';

import { useTimeZoneName } from '../hooks/useTimeZoneName';
import { describeUnscheduledTime, listDaySegments } from '../lib/day-summary';
import { ALL_DAYS, formatDayName } from '../lib/days';
import { DayRow } from './DayRow';

const MANUAL_TOGGLE_HINT =
  'If you flip the switch yourself, it stays that way until your hours next start or end.';

function openEditor(params: { id?: string; day?: number }): void {
  router.push({ pathname: '/availability/hours', params });
}

function listDayActions(rows: ScheduleRow[], day: number): SheetAction[] {
  const rowActions = listDaySegments(rows, day).map(({ row, label }): SheetAction => ({
    label: row.day === day ? label : `${label}, from ${formatDayName(row.day)}`,
    icon: row.state === 'online' ? 'phone-ring-outline' : 'phone-off-outline',
    onPress: () => openEditor({ id: row.id }),
  }));
  return [...rowActions, { label: 'Add hours', icon: 'plus', onPress: () => openEditor({ day }) }];
}

export function WeeklySchedule({ rows }: { rows: ScheduleRow[] }): ReactElement {
  const timeZoneName = useTimeZoneName();
  const [sheet, setSheet] = useState({ day: 0, isVisible: false });

  function openDay(day: number): void {
    const [first, second] = listDaySegments(rows, day);
    if (!first) openEditor({ day });
    else if (!second && first.row.day === day) openEditor({ id: first.row.id });
    else setSheet({ day, isVisible: true });
  }

  return (
    <>
      <ListGroup label={`Weekly schedule · ${timeZoneName}`}>
        {ALL_DAYS.map((day) => (
          <DayRow
            key={day}
            day={day}
            segments={listDaySegments(rows, day)}
            onPress={() => openDay(day)}
          />
        ))}
      </ListGroup>
      <Section hint={`${describeUnscheduledTime(rows)} ${MANUAL_TOGGLE_HINT}`}>
        <Button label="Add hours" icon="plus" variant="tonal" onPress={() => openEditor({})} />
      </Section>
      <ActionSheet
        visible={sheet.isVisible}
        title={formatDayName(sheet.day)}
        subtitle="Choose the hours to change"
        actions={listDayActions(rows, sheet.day)}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </>
  );
}
