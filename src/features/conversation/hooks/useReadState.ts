import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  markConversationRead,
  markConversationUnread,
  updateCachedConversation,
  type Conversation,
} from '@/src/api/conversations';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { useIsAppActive } from '@/src/shared/hooks/useIsAppActive';
import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';
import { useRunWhenFocused } from '@/src/shared/hooks/useRunWhenFocused';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { useIsConnected } from '@/src/stores/connection-store';

/** Marks `conversation` read while the member can see it. Returns the "mark unread" action. */
export function useReadState(conversation: Conversation, isTimelineLoaded: boolean): () => void {
  const { id, inboundCount, unreadCount } = conversation;
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const runWhenFocused = useRunWhenFocused();
  const isFocused = useIsScreenFocused();
  const isAppActive = useIsAppActive();
  const isConnected = useIsConnected();
  const [isKeptUnread, setIsKeptUnread] = useState(false);

  // A shared scope runs the mutations in order, so a pending read cannot undo "mark unread".
  const scope = { id: `read-state-${id}` };
  const { mutate: markRead } = useMutation({
    scope,
    mutationFn: (count: number) => markConversationRead(id, count),
    onSuccess: (updated) => updateCachedConversation(queryClient, updated),
  });
  const { mutate: markUnread } = useMutation({
    scope,
    mutationFn: () => markConversationUnread(id),
    onSuccess: (updated) => updateCachedConversation(queryClient, updated),
    onError: (error) => {
      setIsKeptUnread(false);
      showErrorToast(error);
    },
  });

  const isVisible = isTimelineLoaded && isFocused && isAppActive;
  const shouldMarkRead = isVisible && isConnected && unreadCount > 0 && !isKeptUnread;
  useEffect(() => {
    if (shouldMarkRead) markRead(inboundCount);
  }, [shouldMarkRead, inboundCount, markRead]);

  return () => {
    setIsKeptUnread(true);
    markUnread(undefined, { onSuccess: () => runWhenFocused(navigateBack) });
  };
}

/** Returns `firstUnreadAt` as of opening. A cached null may be outdated while `isRefreshing`. */
export function useInitialFirstUnreadAt(
  { firstUnreadAt }: Conversation,
  isRefreshing: boolean,
): string | null {
  const [initialValue, setInitialValue] = useState<string | null>();
  if (initialValue === undefined && (firstUnreadAt !== null || !isRefreshing)) {
    setInitialValue(firstUnreadAt);
  }
  return initialValue ?? null;
}
