import { formatTimeZoneName } from '@/src/features/onboarding/lib/time-zones';
import { useBusiness } from '@/src/shared/hooks/useSession';

/** Returns the name of the business's time zone, such as "Pacific Time". */
export function useTimeZoneName(): string {
  return formatTimeZoneName(useBusiness().timeZone);
}
