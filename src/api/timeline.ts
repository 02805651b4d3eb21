import { api } from './request';
import type { paths } from './schema';
import type { Schemas } from './types';

export type TimelineEntry = Schemas['TimelineEntry'];
export type TimelinePage = Schemas['TimelinePage'];
export type Message = Schemas['Message'];
export type TeamNote = Schemas['TeamNote'];
export type TimelinePageParams = NonNullable<
  paths['/conversations/{conversationId}/timeline']['get']['parameters']['query']
>;

export const TIMELINES_QUERY_KEY = ['timeline'];

/** Each timeline's key is this prefix followed by its anchor entry's id, or by "latest". */
export function getTimelineQueryKey(conversationId: string): string[] {
  return [...TIMELINES_QUERY_KEY, conversationId];
}

export function getTimelinePage(
  conversationId: string,
  query: TimelinePageParams,
): Promise<TimelinePage> {
  return api.get('/conversations/{conversationId}/timeline', { path: { conversationId }, query });
}

export function sendMessage(
  conversationId: string,
  body: Schemas['SendMessageRequest'],
): Promise<TimelineEntry> {
  return api.post('/conversations/{conversationId}/messages', { path: { conversationId }, body });
}

/** Returns the entry that replaces the failed message. */
export function retryMessage(conversationId: string, messageId: string): Promise<TimelineEntry> {
  return api.post('/conversations/{conversationId}/messages/{messageId}/retry', {
    path: { conversationId, messageId },
  });
}

export function deleteMessage(conversationId: string, messageId: string): Promise<void> {
  return api.delete('/conversations/{conversationId}/messages/{messageId}', {
    path: { conversationId, messageId },
  });
}

export function addNote(
  conversationId: string,
  body: Schemas['AddNoteRequest'],
): Promise<TimelineEntry> {
  return api.post('/conversations/{conversationId}/notes', { path: { conversationId }, body });
}

export function deleteNote(conversationId: string, noteId: string): Promise<void> {
  return api.delete('/conversations/{conversationId}/notes/{noteId}', {
    path: { conversationId, noteId },
  });
}

export function sendTypingPing(conversationId: string): Promise<void> {
  return api.post('/conversations/{conversationId}/typing', { path: { conversationId } });
}
