import { randomUUID } from 'expo-crypto';

import type { TeamNote } from '@/src/api/timeline';
import { createUserStore } from '@/src/data/user-storage';
import { deletePhotos, type LocalPhoto } from '@/src/features/photos/lib/local-photo';
import type { Services } from '@/src/services';

import type { Draft } from './draft-store';

interface OutboxItemBase {
  /** The idempotency key, and the id of the resulting timeline entry. */
  id: string;
  conversationId: string;
  /** When the member last tapped Send or Retry. */
  createdAt: string;
  /** The reason shown to the user, or null while the item is due to be sent. */
  failure: string | null;
}

export interface OutboxText extends OutboxItemBase {
  kind: 'text';
  body: string;
  photos: LocalPhoto[];
  /** The ids of the leading `photos` that have been uploaded. */
  attachmentIds: string[];
}

/** Has no `body`, so code that sends a text cannot read a note's content. */
interface OutboxNote extends OutboxItemBase {
  kind: 'note';
  note: TeamNote;
}

/** A text or team note that the server has not confirmed yet. */
export type OutboxItem = OutboxText | OutboxNote;

type OutboxChanges = Partial<Pick<OutboxText, 'createdAt' | 'failure' | 'attachmentIds'>>;

export const useOutboxStore = createUserStore<{ items: OutboxItem[] }>(
  'outbox',
  () => ({ items: [] }),
  { countUnsentTexts: ({ items }) => items.length },
);

export function findOutboxItem(id: string): OutboxItem | undefined {
  return useOutboxStore.getState().items.find((item) => item.id === id);
}

export function useOutboxItem(id: string): OutboxItem | undefined {
  return useOutboxStore(({ items }) => items.find((item) => item.id === id));
}

/** Returns the items of a conversation that are due to be sent, in sending order. */
export function listDueItems(conversationId: string): OutboxItem[] {
  const { items } = useOutboxStore.getState();
  return items.filter((item) => item.conversationId === conversationId && item.failure === null);
}

function createItemBase(conversationId: string): OutboxItemBase {
  return { id: randomUUID(), conversationId, createdAt: new Date().toISOString(), failure: null };
}

function appendItem(item: OutboxItem): void {
  useOutboxStore.setState(({ items }) => ({ items: [...items, item] }));
}

export function addOutboxText(conversationId: string, { text, photos }: Draft): void {
  const content = { body: text.trim(), photos, attachmentIds: [] };
  appendItem({ ...createItemBase(conversationId), kind: 'text', ...content });
}

export function addOutboxNote(conversationId: string, note: TeamNote): void {
  appendItem({ ...createItemBase(conversationId), kind: 'note', note });
}

export function updateOutboxItem(id: string, changes: OutboxChanges): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
  }));
}

/** Moves the item behind those already due, which keeps the outbox in `createdAt` order. */
export function retryOutboxItem(id: string): void {
  const item = findOutboxItem(id);
  if (!item?.failure) return;
  const dueItem = { ...item, failure: null, createdAt: new Date().toISOString() };
  useOutboxStore.setState(({ items }) => ({
    items: [...items.filter((other) => other !== item), dueItem],
  }));
}

/** Also deletes their photo files. Ids that are not in the outbox are ignored. */
export function removeOutboxItems(services: Services, ids: string[]): void {
  const { items } = useOutboxStore.getState();
  const removedItems = items.filter(({ id }) => ids.includes(id));
  if (removedItems.length === 0) return;
  useOutboxStore.setState({ items: items.filter((item) => !removedItems.includes(item)) });
  for (const item of removedItems) {
    if (item.kind === 'text') deletePhotos(services, item.photos);
  }
}
