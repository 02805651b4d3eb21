import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import {
  createScheduledText,
  updateScheduledText,
  type Schedule,
  type ScheduledTextChanges,
} from '@/src/api/scheduled-texts';

/** Repeated attempts with one body share an id, so a double tap or a retry schedules one text. */
export function useCreateScheduledText(
  conversationId: string,
): (changes: ScheduledTextChanges) => Promise<Schedule> {
  const pendingText = useRef<{ id: string; body: string }>(null);

  return async (changes) => {
    if (pendingText.current?.body !== changes.body) {
      pendingText.current = { id: randomUUID(), body: changes.body };
    }
    const { id } = pendingText.current;
    let schedule = await createScheduledText(conversationId, { id, ...changes });

    // After a lost response, the server still has the values of the first attempt.
    const storedText = schedule.texts.find((text) => text.id === id);
    const isOutdated =
      storedText &&
      (Date.parse(storedText.sendAt) !== Date.parse(changes.sendAt) ||
        storedText.sendsRegardless !== changes.sendsRegardless);
    if (isOutdated) schedule = await updateScheduledText(conversationId, id, changes);

    pendingText.current = null;
    return schedule;
  };
}
