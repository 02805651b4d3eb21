import { useQuery } from '@tanstack/react-query';

import { getInboxSummary, INBOX_SUMMARY_QUERY_KEY } from '@/src/api/conversations';

/** The member's unread conversations on all numbers, or undefined until the count has loaded. */
export function useUnreadCount(): number | undefined {
  const { data } = useQuery({ queryKey: INBOX_SUMMARY_QUERY_KEY, queryFn: getInboxSummary });
  return data?.unreadCount;
}
