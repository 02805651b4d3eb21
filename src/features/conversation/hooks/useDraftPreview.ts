import { isDraftEmpty, useDraft } from '../lib/draft-store';

interface DraftPreview {
  text: string;
  photoCount: number;
}

export function useDraftPreview(conversationId: string): DraftPreview | null {
  const draft = useDraft(conversationId);
  return isDraftEmpty(draft) ? null : { text: draft.text.trim(), photoCount: draft.photos.length };
}
