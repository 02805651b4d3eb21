import { useMembers } from '@/src/shared/hooks/useMembers';
import { useNow } from '@/src/shared/hooks/useNow';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { useCurrentMember } from '@/src/shared/hooks/useSession';
import { formatTimeOrDay } from '@/src/shared/lib/date-time';
import { getFirstName } from '@/src/shared/lib/names';

export interface RowLabels {
  /** "You" or a teammate's first name. Undefined for a customer or a former member. */
  getAuthorName: (memberId: string | null) => string | undefined;
  /** Undefined for a member with one number, who has no need to tell numbers apart. */
  getNumberLabel: (numberId: string) => string | undefined;
  formatTimestamp: (timestamp: string | null) => string;
}

/** Call once per list, so that its rows share one timer and one observer of each query. */
export function useRowLabels(): RowLabels {
  const now = useNow();
  const currentMemberId = useCurrentMember().id;
  const members = useMembers().data;
  const numbers = useNumbers().data;
  return {
    getAuthorName: (memberId) => {
      if (memberId === currentMemberId) return 'You';
      const author = members?.find(({ id }) => id === memberId);
      return author && getFirstName(author.displayName);
    },
    getNumberLabel: (numberId) =>
      numbers?.length === 1 ? undefined : numbers?.find(({ id }) => id === numberId)?.label,
    formatTimestamp: (timestamp) => (timestamp ? formatTimeOrDay(timestamp, now) : ''),
  };
}
