import { minutesInDay } from 'date-fns/constants';

import type { ScheduleRow } from '@/src/api/schedule';

import { getPreviousDay } from './days';
import { formatHours, formatClockTime, getMinuteRange, isOvernight } from './hours';

/** The part of a row that lies within one calendar day. */
export interface DaySegment {
  row: ScheduleRow;
  startMinute: number;
  endMinute: number;
  label: string;
}

/** Returns the segments of `day` in order, starting with the rest of the previous night's row. */
export function listDaySegments(rows: ScheduleRow[], day: number): DaySegment[] {
  const continuedSegments = rows
    .filter((row) => row.day === getPreviousDay(day) && isOvernight(row))
    .map((row) => ({
      row,
      startMinute: 0,
      endMinute: getMinuteRange(row).endMinute - minutesInDay,
      label: `${row.state === 'online' ? 'Until' : 'Off until'} ${formatClockTime(row.end)}`,
    }));
  const ownSegments = rows
    .filter((row) => row.day === day)
    .map((row) => {
      const { startMinute, endMinute } = getMinuteRange(row);
      const label = formatHours(row);
      return { row, startMinute, endMinute: Math.min(endMinute, minutesInDay), label };
    });
  return [...continuedSegments, ...ownSegments];
}

export function describeUnscheduledTime(rows: ScheduleRow[]): string {
  const hasOnlineRow = rows.some((row) => row.state === 'online');
  return `Outside these hours you’re ${hasOnlineRow ? 'offline' : 'online'}.`;
}
