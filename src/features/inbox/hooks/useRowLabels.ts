import { formatSendTime } from '@/src/features/scheduled-texts/lib/send-time';
import { useMemberNames } from '@/src/shared/hooks/useMemberNames';
import { useNow } from '@/src/shared/hooks/useNow';
import { useNumbersWithReleased } from '@/src/shared/hooks/useNumbers';
import { useBusiness, useCurrentMember } from '@/src/shared/hooks/useSession';
import { formatTimeOrDay } from '@/src/shared/lib/date-time';
import { getFirstName } from '@/src/shared/lib/names';

import { formatWait } from '../lib/wait';

const CLOCK_INTERVAL_MS = 20_000;

export interface RowLabels {
  /** "You" or a teammate's first name. Undefined for a customer. */
  getMemberName: (memberId: string | null) => string | undefined;
  /** Undefined for a member with one number, who has no need to tell numbers apart. */
  getNumberLabel: (numberId: string) => string | undefined;
  formatTimestamp: (timestamp: string | null) => string;
  formatWait: (waitingSince: string) => string;
  /** In the business's time zone. */
  formatSendTime: (sendAt: string) => string;
}

/** Call once per list, so that its rows share one timer and one observer of each query. */
export function useRowLabels(): RowLabels {
  const now = useNow(CLOCK_INTERVAL_MS);
  const currentMemberId = useCurrentMember().id;
  const { timeZone } = useBusiness();
  const members = useMemberNames();
  const numbers = useNumbersWithReleased().data;
  return {
    getMemberName: (memberId) => {
      if (memberId === currentMemberId) return 'You';
      const member = members.find(({ id }) => id === memberId);
      return member && getFirstName(member.displayName);
    },
    getNumberLabel: (numberId) =>
      numbers?.length === 1 ? undefined : numbers?.find(({ id }) => id === numberId)?.label,
    formatTimestamp: (timestamp) => (timestamp ? formatTimeOrDay(timestamp, now) : ''),
    formatWait: (waitingSince) => formatWait(waitingSince, now),
    formatSendTime: (sendAt) => formatSendTime(sendAt, now, timeZone),
  };
}
