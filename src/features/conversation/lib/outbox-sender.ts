import { notifyManager, type QueryClient } from '@tanstack/react-query';

import { getErrorCode, getErrorMessage, isNoConnectionError } from '@/src/api/errors';
import { addNote, sendMessage, type TimelineEntry } from '@/src/api/timeline';
import { uploadPhoto } from '@/src/features/photos/lib/local-photo';
import type { Services } from '@/src/services';

import {
  findOutboxItem,
  listDueItems,
  removeOutboxItems,
  updateOutboxItem,
  useOutboxStore,
  type OutboxItem,
  type OutboxText,
} from './outbox-store';
import { patchTimelines } from './timeline-cache';

/** After a restart, an older item waits for Retry, since its words may no longer apply. */
const MAX_RESUME_AGE_MS = 10 * 60_000;

interface SenderContext {
  queryClient: QueryClient;
  services: Services;
}

/** Applies an entry from a response or socket event, which also confirms its outbox item. */
export async function receiveEntry(
  { queryClient, services }: SenderContext,
  entry: TimelineEntry,
): Promise<void> {
  patchTimelines(queryClient, entry.conversationId, { entry });
  // Query observers are notified later. Removing the item first would blank its row for a frame.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
  removeOutboxItems(services, [entry.id]);
}

async function submitText(services: Services, text: OutboxText): Promise<TimelineEntry | null> {
  const { id, conversationId, body } = text;
  let { attachmentIds } = text;
  for (const photo of text.photos.slice(attachmentIds.length)) {
    attachmentIds = [...attachmentIds, (await uploadPhoto(services, photo)).id];
    // Signing out empties the outbox.
    if (!findOutboxItem(id)) return null;
    updateOutboxItem(id, { attachmentIds });
  }
  return sendMessage(conversationId, { id, body, attachmentIds });
}

async function submitItem(context: SenderContext, item: OutboxItem): Promise<void> {
  const entry = await (item.kind === 'text'
    ? submitText(context.services, item)
    : addNote(item.conversationId, { id: item.id, ...item.note }));
  if (!entry) return;
  await receiveEntry(context, entry);
  // After a lost response, a teammate's retry may have replaced the text with one of another id.
  if (entry.id !== item.id) removeOutboxItems(context.services, [item.id]);
}

function describeFailure({ kind }: OutboxItem): string {
  return kind === 'text' ? 'Not sent' : 'Not saved';
}

function recordFailure(item: OutboxItem, error: unknown): void {
  const { id, conversationId } = item;
  // A socket event has confirmed the item, and only its response was lost.
  if (!findOutboxItem(id)) return;
  if (isNoConnectionError(error)) {
    // The items behind it fail too, or they would overtake it.
    for (const dueItem of listDueItems(conversationId)) {
      updateOutboxItem(dueItem.id, { failure: `${describeFailure(dueItem)}: no connection` });
    }
    return;
  }
  const hasExpiredUploads = getErrorCode(error) === 'attachment_missing';
  updateOutboxItem(
    id,
    hasExpiredUploads
      ? { failure: 'Not sent: the photo upload expired', attachmentIds: [] }
      : { failure: `${describeFailure(item)}. ${getErrorMessage(error)}` },
  );
}

/** Sends due items, one at a time within a conversation. Returns the function that stops it. */
export function startOutboxSender(context: SenderContext): () => void {
  const busyConversationIds = new Set<string>();

  async function drainConversation(conversationId: string): Promise<void> {
    if (busyConversationIds.has(conversationId)) return;
    busyConversationIds.add(conversationId);
    let item: OutboxItem | undefined;
    while ((item = listDueItems(conversationId).at(0))) {
      try {
        await submitItem(context, item);
      } catch (error) {
        recordFailure(item, error);
      }
    }
    busyConversationIds.delete(conversationId);
  }

  function drainOutbox(): void {
    for (const item of useOutboxStore.getState().items) void drainConversation(item.conversationId);
  }

  for (const item of useOutboxStore.getState().items) {
    if (item.failure === null && Date.now() - Date.parse(item.createdAt) > MAX_RESUME_AGE_MS) {
      updateOutboxItem(item.id, { failure: `${describeFailure(item)}: sending was interrupted` });
    }
  }
  drainOutbox();
  return useOutboxStore.subscribe(drainOutbox);
}
