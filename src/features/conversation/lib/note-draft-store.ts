import { createUserStore } from '@/src/data/user-storage';

/** Separate from the text drafts, so that no composer that texts the customer can read one. */
const useNoteDraftStore = createUserStore<{ drafts: Record<string, string | undefined> }>(
  'note-drafts',
  () => ({ drafts: {} }),
);

export function getNoteDraft(conversationId: string): string {
  return useNoteDraftStore.getState().drafts[conversationId] ?? '';
}

export function useNoteDraft(conversationId: string): string {
  return useNoteDraftStore(({ drafts }) => drafts[conversationId] ?? '');
}

export function setNoteDraft(conversationId: string, text: string): void {
  const drafts = { ...useNoteDraftStore.getState().drafts, [conversationId]: text };
  if (text === '') delete drafts[conversationId];
  useNoteDraftStore.setState({ drafts });
}
