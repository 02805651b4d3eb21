import { api } from './request';
import type { Schemas } from './types';

export type Attachment = Schemas['Attachment'];

/** `body` has the field `photo`. */
export function createAttachment(body: FormData): Promise<Attachment> {
  return api.post('/attachments', { body });
}
