import { createUserStore } from '@/src/data/user-storage';
import type { LocalPhoto } from '@/src/features/photos/lib/local-photo';

export interface Draft {
  text: string;
  photos: LocalPhoto[];
}

export const EMPTY_DRAFT: Draft = { text: '', photos: [] };

const useDraftStore = createUserStore<{ drafts: Record<string, Draft | undefined> }>(
  'drafts',
  () => ({ drafts: {} }),
);

export function isDraftEmpty({ text, photos }: Draft): boolean {
  return text.trim() === '' && photos.length === 0;
}

export function getDraft(conversationId: string): Draft {
  return useDraftStore.getState().drafts[conversationId] ?? EMPTY_DRAFT;
}

export function useDraft(conversationId: string): Draft {
  return useDraftStore(({ drafts }) => drafts[conversationId] ?? EMPTY_DRAFT);
}

export function updateDraft(conversationId: string, changes: Partial<Draft>): void {
  const draft = { ...getDraft(conversationId), ...changes };
  const drafts = { ...useDraftStore.getState().drafts, [conversationId]: draft };
  if (draft.text === '' && draft.photos.length === 0) delete drafts[conversationId];
  useDraftStore.setState({ drafts });
}
