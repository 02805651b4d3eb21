import { differenceInCalendarDays, format, isSameDay, isSameYear, type DateArg } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

/** Formats as "9:32 AM" in the phone's time zone. */
export function formatTime(date: DateArg<Date>): string {
  return format(date, 'h:mm a');
}

/** Formats as "Today", "Yesterday", "Tuesday", "Mar 3" or "Mar 3, 2026", relative to `now`. */
export function formatDay(date: DateArg<Date>, now: DateArg<Date>): string {
  const elapsedDayCount = differenceInCalendarDays(now, date);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  if (elapsedDayCount > 1 && elapsedDayCount < daysInWeek) return format(date, 'EEEE');
  return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats as the time on the day of `now`, and otherwise as the day. */
export function formatTimeOrDay(date: DateArg<Date>, now: DateArg<Date>): string {
  return isSameDay(date, now) ? formatTime(date) : formatDay(date, now);
}

export function formatDayAndTime(date: DateArg<Date>, now: DateArg<Date>): string {
  return `${formatDay(date, now)}, ${formatTime(date)}`;
}
