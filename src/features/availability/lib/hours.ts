import { tz } from '@date-fns/tz';
import { differenceInMinutes, format, parse } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';

import type { ScheduleRowInput } from '@/src/api/schedule';

/** A row without its day. `start` and `end` are "HH:mm". */
export type Hours = Omit<ScheduleRowInput, 'day'>;

export const MIDNIGHT = '00:00';
/** A time of day is held as a date in a zone without DST, where every time exists once. */
export const CLOCK_TIME_ZONE = 'UTC';

const OPTIONS = { in: tz(CLOCK_TIME_ZONE) };
const REFERENCE_DATE = Date.UTC(2027, 0, 1);

export function parseClockTime(time: string): Date {
  return new Date(+parse(time, 'HH:mm', REFERENCE_DATE, OPTIONS));
}

export function serializeClockTime(date: Date): string {
  return format(date, 'HH:mm', OPTIONS);
}

/** Formats as "9 AM" or "9:30 AM", with a no-break space. */
export function formatClockTime(time: string): string {
  return format(parseClockTime(time), time.endsWith(':00') ? 'h\u00A0a' : 'h:mm\u00A0a', OPTIONS);
}

/** Returns minutes since the row's midnight. `endMinute` exceeds one day for an overnight row. */
export function getMinuteRange({ start, end }: Hours): { startMinute: number; endMinute: number } {
  const startMinute = differenceInMinutes(parseClockTime(start), REFERENCE_DATE);
  const endMinute = differenceInMinutes(parseClockTime(end), REFERENCE_DATE);
  return { startMinute, endMinute: endMinute > startMinute ? endMinute : endMinute + minutesInDay };
}

export function isAllDay({ start, end }: Hours): boolean {
  return start === MIDNIGHT && end === MIDNIGHT;
}

export function isOvernight(hours: Hours): boolean {
  return getMinuteRange(hours).endMinute > minutesInDay;
}

/** Formats as "9 AM – 5 PM", "All day", "Off 12 PM – 1 PM" or "Off all day". */
export function formatHours(hours: Hours): string {
  const isOnline = hours.state === 'online';
  if (isAllDay(hours)) return isOnline ? 'All day' : 'Off all day';
  const range = `${formatClockTime(hours.start)} – ${formatClockTime(hours.end)}`;
  return isOnline ? range : `Off ${range}`;
}
