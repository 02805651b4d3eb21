import { useEffect, useRef, useState } from 'react';

import { sendTypingPing } from '@/src/api/timeline';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';

const PING_INTERVAL_MS = 3000;
/** Longer than two intervals, so that one lost ping does not hide the indicator. */
const TYPING_TIMEOUT_MS = 7000;

interface TypingPing {
  reportTyping: () => void;
  /** Sending a text clears the teammates' indicator, so the next keystroke pings at once. */
  resetThrottle: () => void;
}

export function useTypingPing(conversationId: string): TypingPing {
  const lastPingTime = useRef(0);
  return {
    reportTyping: () => {
      if (Date.now() - lastPingTime.current < PING_INTERVAL_MS) return;
      lastPingTime.current = Date.now();
      // A failed ping is not worth an error message.
      sendTypingPing(conversationId).catch(() => undefined);
    },
    resetThrottle: () => {
      lastPingTime.current = 0;
    },
  };
}

/** Returns the ids of the members who are typing a text, in the order they started. */
export function useTypingMemberIds(conversationId: string): string[] {
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [timers] = useState(() => new Map<string, ReturnType<typeof setTimeout>>());
  useEffect(() => () => timers.forEach((timer) => clearTimeout(timer)), [timers]);

  function removeMember(memberId: string): void {
    setMemberIds((ids) => ids.filter((id) => id !== memberId));
  }

  useSocketEvent('conversation.typing', ({ memberId, ...event }) => {
    if (event.conversationId !== conversationId) return;
    clearTimeout(timers.get(memberId));
    timers.set(
      memberId,
      setTimeout(() => removeMember(memberId), TYPING_TIMEOUT_MS),
    );
    setMemberIds((ids) => (ids.includes(memberId) ? ids : [...ids, memberId]));
  });
  useSocketEvent('timeline.updated', (entry) => {
    // A later state is the receipt of an earlier text, and says nothing about typing.
    const isNewText = entry.conversationId === conversationId && entry.message?.state === 'queued';
    if (isNewText && entry.actorId) removeMember(entry.actorId);
  });
  return memberIds;
}
