import type { Schemas } from '../../src/api/types';
import { callApi } from './api';

export function createSavedReply(
  token: string,
  body: Schemas['SavedReplyRequest'],
): Promise<Schemas['SavedReply']> {
  return callApi('POST', '/saved-replies', { token, body });
}
