import type { Message } from '@/src/api/timeline';

const FAILURE_DESCRIPTIONS: Record<NonNullable<Message['failureReason']>, string> = {
  landline: 'Not delivered: this number is a landline',
  carrier_blocked: 'Not delivered: blocked by the carrier',
  unreachable: 'Not delivered: their phone couldn’t be reached',
  opted_out: 'Not sent: the customer opted out',
  number_inactive: 'Not sent: your business number isn’t active',
  refused: 'Not sent: the carrier refused it',
  unconfirmed: 'The carrier didn’t confirm this text',
};

const STATE_DESCRIPTIONS: Record<Message['state'], string> = {
  queued: 'Sending…',
  sent: 'Sent',
  delivered: 'Delivered',
  failed: 'Not delivered',
  received: 'Received',
};

export function describeMessageState({ state, failureReason }: Message): string {
  return failureReason ? FAILURE_DESCRIPTIONS[failureReason] : STATE_DESCRIPTIONS[state];
}
