import { format, type DateArg } from 'date-fns';

/** Formats as "Mar 3, 2027" in the phone's time zone. */
export function formatBillingDate(date: DateArg<Date>): string {
  return format(date, 'MMM d, yyyy');
}
