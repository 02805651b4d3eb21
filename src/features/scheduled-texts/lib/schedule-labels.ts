import type { ScheduledText } from '@/src/api/scheduled-texts';
import { formatTimeZone } from '@/src/features/onboarding/lib/time-zones';

export const REVIEW_REASONS: Record<NonNullable<ScheduledText['reviewReason']>, string> = {
  customer_wrote: 'They wrote before this went out.',
  opted_out: 'They opted out of texts.',
  number_inactive: 'This number couldn’t send texts when it was due.',
  no_access: 'Its author no longer has this number.',
  late: 'It would have been over an hour late.',
};

export function describeTimeZone(timeZone: string): string {
  return `Times are in ${formatTimeZone(timeZone) ?? timeZone}`;
}
