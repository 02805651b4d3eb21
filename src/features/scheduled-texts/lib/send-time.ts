import { TZDate, tzName, tzOffset } from '@date-fns/tz';
import {
  addDays,
  addHours,
  addMinutes,
  differenceInCalendarDays,
  format,
  isSameYear,
  nextMonday,
  roundToNearestMinutes,
  type DateArg,
} from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import { formatTime } from '@/src/shared/lib/date-time';

const QUIET_START_HOUR = 21;
const QUIET_END_HOUR = 8;
/** Leaves time to confirm a preset before it is in the past. */
const MIN_PRESET_LEAD_MINUTES = 10;

interface Preset {
  label: string;
  sendAt: Date;
}

export type Presets = [Preset, ...Preset[]];

function toZonedDate(date: DateArg<Date>, timeZone: string): TZDate {
  return new TZDate(new Date(date), timeZone);
}

export function isInQuietHours(date: DateArg<Date>, timeZone: string): boolean {
  const hour = toZonedDate(date, timeZone).getHours();
  return hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR;
}

/** Returns at least one preset. They are distinct, ascending and outside quiet hours. */
export function listPresets(now: DateArg<Date>, timeZone: string): Presets {
  const today = toZonedDate(now, timeZone);
  const createMorningPreset = (label: string, day: TZDate): Preset => ({
    label,
    sendAt: new Date(
      +new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), QUIET_END_HOUR, timeZone),
    ),
  });
  const inOneHour = roundToNearestMinutes(addHours(now, 1), { nearestTo: 5 });

  const presets = [
    createMorningPreset('This morning', today),
    createMorningPreset('Tomorrow morning', addDays(today, 1)),
    createMorningPreset('Monday morning', nextMonday(today)),
    { label: 'In an hour', sendAt: inOneHour },
  ]
    .filter(({ sendAt }) => sendAt >= addMinutes(now, MIN_PRESET_LEAD_MINUTES))
    .filter(({ sendAt }) => !isInQuietHours(sendAt, timeZone))
    .sort((first, second) => +first.sendAt - +second.sendAt)
    .filter(({ sendAt }, index, sorted) => +sendAt !== sorted[index - 1]?.sendAt.getTime());
  return presets as Presets;
}

/** Whether the local time of `date` occurs twice, because clocks go back. */
function isAmbiguousTime(date: Date, timeZone: string): boolean {
  const offset = tzOffset(timeZone, date);
  return [-24, 24].some((hourCount) => {
    const otherOffset = tzOffset(timeZone, addHours(date, hourCount));
    const otherDate = addMinutes(date, offset - otherOffset);
    return otherOffset !== offset && tzOffset(timeZone, otherDate) === otherOffset;
  });
}

function formatFutureDay(date: TZDate, now: TZDate): string {
  const dayCount = differenceInCalendarDays(date, now);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount > 1 && dayCount < daysInWeek) return format(date, 'EEEE');
  return format(date, isSameYear(date, now) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/**
 * Formats as "Tomorrow, 8:00 AM" in `timeZone`. The zone's abbreviation follows when the local
 * time is ambiguous or differs from the phone's.
 */
export function formatSendTime(
  sendAt: DateArg<Date>,
  now: DateArg<Date>,
  timeZone: string,
): string {
  const date = new Date(sendAt);
  const zonedDate = toZonedDate(date, timeZone);
  const day = formatFutureDay(zonedDate, toZonedDate(now, timeZone));
  const needsZone =
    zonedDate.getTimezoneOffset() !== date.getTimezoneOffset() || isAmbiguousTime(date, timeZone);
  const suffix = needsZone ? ` ${tzName(timeZone, date, 'short')}` : '';
  return `${day}, ${formatTime(zonedDate)}${suffix}`;
}
