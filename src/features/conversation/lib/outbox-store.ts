import { randomUUID } from 'expo-crypto';

import { createUserStore } from '@/src/data/user-storage';
import { deletePhotos, type LocalPhoto } from '@/src/features/photos';
import type { Services } from '@/src/services';

import type { Draft } from './draft-store';

/** A text that the server has not confirmed yet. */
export interface OutboxText {
  /** The idempotency key, and the id of the resulting timeline entry. */
  id: string;
  conversationId: string;
  body: string;
  photos: LocalPhoto[];
  /** The ids of the leading `photos` that have been uploaded. */
  attachmentIds: string[];
  /** When the member last tapped Send or Retry. */
  createdAt: string;
  /** The reason shown to the user, or null while the text is due to be sent. */
  failure: string | null;
}

export const useOutboxStore = createUserStore<{ texts: OutboxText[] }>(
  'outbox',
  () => ({ texts: [] }),
  { countUnsentTexts: ({ texts }) => texts.length },
);

export function findOutboxText(id: string): OutboxText | undefined {
  return useOutboxStore.getState().texts.find((text) => text.id === id);
}

/** Returns the texts of a conversation that are due to be sent, in sending order. */
export function listDueTexts(conversationId: string): OutboxText[] {
  const { texts } = useOutboxStore.getState();
  return texts.filter((text) => text.conversationId === conversationId && text.failure === null);
}

export function addOutboxText(conversationId: string, draft: Draft): void {
  const text: OutboxText = {
    id: randomUUID(),
    conversationId,
    body: draft.text.trim(),
    photos: draft.photos,
    attachmentIds: [],
    createdAt: new Date().toISOString(),
    failure: null,
  };
  useOutboxStore.setState(({ texts }) => ({ texts: [...texts, text] }));
}

export function updateOutboxText(id: string, changes: Partial<OutboxText>): void {
  useOutboxStore.setState(({ texts }) => ({
    texts: texts.map((text) => (text.id === id ? { ...text, ...changes } : text)),
  }));
}

/** Also deletes their photo files. Ids that are not in the outbox are ignored. */
export function removeOutboxTexts(services: Services, ids: string[]): void {
  const { texts } = useOutboxStore.getState();
  const removedTexts = texts.filter(({ id }) => ids.includes(id));
  if (removedTexts.length === 0) return;
  useOutboxStore.setState({ texts: texts.filter((text) => !removedTexts.includes(text)) });
  removedTexts.forEach(({ photos }) => deletePhotos(services, photos));
}
