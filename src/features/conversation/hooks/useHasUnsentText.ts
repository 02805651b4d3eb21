import { useOutboxStore } from '../lib/outbox-store';

/** Whether a text of this conversation failed to reach the server and awaits Retry. */
export function useHasUnsentText(conversationId: string): boolean {
  return useOutboxStore(({ texts }) =>
    texts.some((text) => text.conversationId === conversationId && text.failure !== null),
  );
}
