import { isSameDay } from 'date-fns';

import type { Message, TimelineEntry } from '@/src/api/timeline';

import type { OutboxText } from './outbox-store';
import { compareTimestamps } from './timeline';

const MAX_GROUP_GAP_MS = 5 * 60_000;

export interface MessageRow {
  type: 'message';
  key: string;
  entry: TimelineEntry;
  message: Message;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  /** False when the caption of a later text in the group says the same. */
  hasCaption: boolean;
}

export type TimelineRow =
  | MessageRow
  | { type: 'call'; key: string; entry: TimelineEntry; call: NonNullable<TimelineEntry['call']> }
  | { type: 'consent'; key: string; entry: TimelineEntry }
  | { type: 'day'; key: string; date: string }
  | { type: 'unread'; key: string };

interface RowSources {
  /** Oldest first. */
  entries: TimelineEntry[];
  hasOlderEntries: boolean;
  firstUnreadAt: string | null;
}

/** An outbox text has the id of its future entry, so its row survives the server's response. */
export function createPendingEntry(text: OutboxText, memberId: string): TimelineEntry {
  return {
    id: text.id,
    conversationId: text.conversationId,
    version: 0,
    kind: 'message',
    occurredAt: text.createdAt,
    actorId: memberId,
    actorName: null,
    call: null,
    message: {
      direction: 'out',
      origin: 'member',
      body: text.body,
      attachments: [],
      state: text.failure === null ? 'queued' : 'failed',
      failureReason: null,
      isPossibleOptOut: false,
    },
  };
}

function createEntryRow(entry: TimelineEntry): TimelineRow {
  const { id: key, message, call } = entry;
  if (call) return { type: 'call', key, entry, call };
  if (!message) return { type: 'consent', key, entry };
  const position = { isFirstInGroup: true, isLastInGroup: true };
  return { type: 'message', key, entry, message, hasCaption: true, ...position };
}

function joinGroup(previous: MessageRow, next: MessageRow): void {
  const gapMs = Date.parse(next.entry.occurredAt) - Date.parse(previous.entry.occurredAt);
  const hasSameSender =
    previous.message.origin === next.message.origin &&
    previous.entry.actorId === next.entry.actorId;
  if (!hasSameSender || gapMs > MAX_GROUP_GAP_MS || previous.message.state === 'failed') return;
  previous.isLastInGroup = false;
  previous.hasCaption = previous.message.state !== next.message.state;
  next.isFirstInGroup = false;
}

export function buildRows({ entries, hasOlderEntries, firstUnreadAt }: RowSources): TimelineRow[] {
  const firstUnreadIndex = entries.findIndex(
    ({ occurredAt }) => firstUnreadAt !== null && compareTimestamps(occurredAt, firstUnreadAt) >= 0,
  );
  const rows: TimelineRow[] = [];
  entries.forEach((entry, index) => {
    const previousEntry = entries[index - 1];
    // An older page would move a divider above the first entry, and the scroll anchor with it.
    if (previousEntry || !hasOlderEntries) {
      if (!previousEntry || !isSameDay(previousEntry.occurredAt, entry.occurredAt)) {
        rows.push({ type: 'day', key: `day-${entry.id}`, date: entry.occurredAt });
      }
      if (index === firstUnreadIndex) rows.push({ type: 'unread', key: 'unread' });
    }
    const [previousRow, row] = [rows.at(-1), createEntryRow(entry)];
    if (previousRow?.type === 'message' && row.type === 'message') joinGroup(previousRow, row);
    rows.push(row);
  });
  return rows;
}
