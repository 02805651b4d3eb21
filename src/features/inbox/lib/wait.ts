import { differenceInMinutes, type DateArg } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { formatQuantity } from '@/src/shared/lib/quantity';

/** Formats in the largest whole unit: "Waiting 12 min", "Waiting 3 hr" or "Waiting 2 days". */
export function formatWait(waitingSince: DateArg<Date>, now: DateArg<Date>): string {
  const minuteCount = differenceInMinutes(now, waitingSince);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < minutesInHour) return `Waiting ${minuteCount} min`;
  if (minuteCount < minutesInDay) return `Waiting ${Math.floor(minuteCount / minutesInHour)} hr`;
  const dayCount = Math.floor(minuteCount / minutesInDay);
  return `Waiting ${formatQuantity(dayCount, 'day')}`;
}
