import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { CALL_SUMMARY_QUERY_KEY, getCallSummary, markCallsSeen } from '@/src/api/calls';
import { useIsAppActive } from '@/src/shared/hooks/useIsAppActive';
import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';

export function useUnseenCallCount(): number {
  const { data } = useQuery({ queryKey: CALL_SUMMARY_QUERY_KEY, queryFn: getCallSummary });
  return data?.unseenCount ?? 0;
}

/** Clears the unseen count whenever the calling screen is in view. */
export function useMarkCallsSeen(): void {
  const queryClient = useQueryClient();
  const unseenCount = useUnseenCallCount();
  const isScreenFocused = useIsScreenFocused();
  const isAppActive = useIsAppActive();
  const { mutate: markSeen } = useMutation({
    mutationFn: markCallsSeen,
    onSuccess: () => queryClient.setQueryData(CALL_SUMMARY_QUERY_KEY, { unseenCount: 0 }),
  });

  useEffect(() => {
    if (unseenCount > 0 && isScreenFocused && isAppActive) markSeen();
  }, [unseenCount, isScreenFocused, isAppActive, markSeen]);
}
