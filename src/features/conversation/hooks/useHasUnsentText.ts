import { useOutboxStore } from '../lib/outbox-store';

/** Whether a text of this conversation failed to reach the server and awaits Retry. */
export function useHasUnsentText(conversationId: string): boolean {
  return useOutboxStore(({ items }) =>
    items.some(
      (item) =>
        item.kind === 'text' && item.conversationId === conversationId && item.failure !== null,
    ),
  );
}
