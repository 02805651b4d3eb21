import { api } from './request';

/** `confirmation` is the word that an owner typed. Nobody else needs one. */
export function deleteAccount(confirmation?: string): Promise<void> {
  return api.delete('/account', { query: { confirmation } });
}
