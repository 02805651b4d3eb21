import { NUMBERS_QUERY_KEY } from './numbers';
import { api } from './request';
import type { Schemas } from './types';

export type AutoReplies = Schemas['AutoReplies'];
export type AutoRepliesInput = Schemas['AutoRepliesRequest'];

/** Under the numbers' key, since the list follows their purchase, renaming and release. */
export const AUTO_REPLIES_QUERY_KEY = [...NUMBERS_QUERY_KEY, 'auto-replies'];

export function listAutoReplies(): Promise<AutoReplies[]> {
  return api.get('/auto-replies');
}

export function updateAutoReplies(numberId: string, body: AutoRepliesInput): Promise<AutoReplies> {
  return api.put('/auto-replies/{numberId}', { path: { numberId }, body });
}
