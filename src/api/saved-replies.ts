import { api } from './request';
import type { Schemas } from './types';

export type SavedReply = Schemas['SavedReply'];
export type SavedReplyInput = Schemas['SavedReplyRequest'];

export const SAVED_REPLIES_QUERY_KEY = ['saved-replies'];

export function listSavedReplies(): Promise<SavedReply[]> {
  return api.get('/saved-replies');
}

export function createSavedReply(body: SavedReplyInput): Promise<SavedReply> {
  return api.post('/saved-replies', { body });
}

export function updateSavedReply(replyId: string, body: SavedReplyInput): Promise<SavedReply> {
  return api.put('/saved-replies/{replyId}', { path: { replyId }, body });
}

export function deleteSavedReply(replyId: string): Promise<void> {
  return api.delete('/saved-replies/{replyId}', { path: { replyId } });
}
