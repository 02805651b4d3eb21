import { notifyManager, type QueryClient } from '@tanstack/react-query';

import { ApiError, getErrorMessage, isNoConnectionError } from '@/src/api/errors';
import { sendMessage, type TimelineEntry } from '@/src/api/timeline';
import { uploadPhoto } from '@/src/features/photos';
import type { Services } from '@/src/services';

import {
  findOutboxText,
  listDueTexts,
  removeOutboxTexts,
  updateOutboxText,
  useOutboxStore,
  type OutboxText,
} from './outbox-store';
import { patchTimelines } from './timeline-cache';

/** After a restart, an older text waits for Retry, since its words may no longer apply. */
const MAX_RESUME_AGE_MS = 10 * 60_000;

interface SenderContext {
  queryClient: QueryClient;
  services: Services;
}

/** Applies an entry from a response or socket event, which also confirms its outbox text. */
export async function receiveEntry(
  { queryClient, services }: SenderContext,
  entry: TimelineEntry,
): Promise<void> {
  patchTimelines(queryClient, entry.conversationId, { entry });
  // Query observers are notified later. Removing the text first would blank its bubble for a frame.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
  removeOutboxTexts(services, [entry.id]);
}

async function submitText(context: SenderContext, text: OutboxText): Promise<void> {
  const { id, conversationId, body } = text;
  let { attachmentIds } = text;
  for (const photo of text.photos.slice(attachmentIds.length)) {
    attachmentIds = [...attachmentIds, (await uploadPhoto(context.services, photo)).id];
    // Signing out empties the outbox.
    if (!findOutboxText(id)) return;
    updateOutboxText(id, { attachmentIds });
  }
  await receiveEntry(context, await sendMessage(conversationId, { id, body, attachmentIds }));
}

function recordFailure({ id, conversationId }: OutboxText, error: unknown): void {
  // A socket event has confirmed the text, and only its response was lost.
  if (!findOutboxText(id)) return;
  if (isNoConnectionError(error)) {
    // The texts behind it fail too, or they would overtake it.
    for (const dueText of listDueTexts(conversationId)) {
      updateOutboxText(dueText.id, { failure: 'Not sent: no connection' });
    }
    return;
  }
  const hasExpiredUploads = error instanceof ApiError && error.code === 'attachment_missing';
  updateOutboxText(
    id,
    hasExpiredUploads
      ? { failure: 'Not sent: the photo upload expired', attachmentIds: [] }
      : { failure: `Not sent. ${getErrorMessage(error)}` },
  );
}

/** Sends due texts, one at a time within a conversation. Returns the function that stops it. */
export function startOutboxSender(context: SenderContext): () => void {
  const busyConversationIds = new Set<string>();

  async function drainConversation(conversationId: string): Promise<void> {
    if (busyConversationIds.has(conversationId)) return;
    busyConversationIds.add(conversationId);
    let text: OutboxText | undefined;
    while ((text = listDueTexts(conversationId).at(0))) {
      try {
        await submitText(context, text);
      } catch (error) {
        recordFailure(text, error);
      }
    }
    busyConversationIds.delete(conversationId);
  }

  function drainOutbox(): void {
    for (const text of useOutboxStore.getState().texts) void drainConversation(text.conversationId);
  }

  for (const { id, createdAt, failure } of useOutboxStore.getState().texts) {
    if (failure === null && Date.now() - Date.parse(createdAt) > MAX_RESUME_AGE_MS) {
      updateOutboxText(id, { failure: 'Not sent: sending was interrupted' });
    }
  }
  drainOutbox();
  return useOutboxStore.subscribe(drainOutbox);
}
