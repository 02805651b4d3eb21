import { format, setDay } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

/** Day 0 is Sunday. The lists are in display order. */
export const WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND_DAYS = [6, 0];
export const ALL_DAYS = [...WEEKDAYS, ...WEEKEND_DAYS];

export function formatDayName(day: number): string {
  return format(setDay(0, day), 'EEEE');
}

export function formatShortDayName(day: number): string {
  return format(setDay(0, day), 'EEE');
}

export function getPreviousDay(day: number): number {
  return (day + daysInWeek - 1) % daysInWeek;
}
