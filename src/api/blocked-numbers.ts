import { api } from './request';
import type { Schemas } from './types';

export type Block = Schemas['Block'];
export type BlockedNumber = Schemas['BlockedNumber'];

export const BLOCKED_NUMBERS_QUERY_KEY = ['blocked-numbers'];

export function listBlockedNumbers(
  cursor: string | undefined,
): Promise<Schemas['BlockedNumberPage']> {
  return api.get('/blocked-numbers', { query: { cursor } });
}

export function getBlockStatus(remote: string): Promise<Schemas['BlockStatus']> {
  return api.get('/blocked-numbers/status', { query: { remote } });
}

export function blockNumbers(remotes: string[]): Promise<void> {
  return api.post('/blocked-numbers', { body: { remotes } });
}

export function unblockNumbers(remotes: string[]): Promise<void> {
  return api.post('/blocked-numbers/unblock', { body: { remotes } });
}
