import { isSameDay } from 'date-fns';

import type { Message, TeamNote, TimelineEntry } from '@/src/api/timeline';

import type { EventKind } from './event-description';
import type { OutboxItem, OutboxText } from './outbox-store';
import { compareTimestamps } from './timeline';

const MAX_GROUP_GAP_MS = 5 * 60_000;

interface MessageRow {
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
  | { type: 'note'; key: string; entry: TimelineEntry; note: TeamNote }
  | { type: 'event'; key: string; entry: TimelineEntry; kind: EventKind }
  | { type: 'day'; key: string; date: string }
  | { type: 'unread'; key: string };

interface RowSources {
  /** Oldest first. */
  entries: TimelineEntry[];
  hasOlderEntries: boolean;
  firstUnreadAt: string | null;
}

function createPendingMessage({ body, failure }: OutboxText): Message {
  return {
    direction: 'out',
    origin: 'member',
    body,
    attachments: [],
    state: failure === null ? 'queued' : 'failed',
    failureReason: null,
    isPossibleOptOut: false,
  };
}

/** An outbox item has the id of its future entry, so its row survives the server's response. */
export function createPendingEntry(item: OutboxItem, memberId: string): TimelineEntry {
  return {
    id: item.id,
    conversationId: item.conversationId,
    version: 0,
    kind: item.kind === 'text' ? 'message' : 'note',
    occurredAt: item.createdAt,
    actorId: memberId,
    actorName: null,
    assigneeId: null,
    assigneeName: null,
    call: null,
    message: item.kind === 'text' ? createPendingMessage(item) : null,
    note: item.kind === 'note' ? item.note : null,
  };
}

function createEntryRow(entry: TimelineEntry): TimelineRow {
  const { id: key, message, call, note } = entry;
  if (call) return { type: 'call', key, entry, call };
  if (note) return { type: 'note', key, entry, note };
  if (!message) return { type: 'event', key, entry, kind: entry.kind as EventKind };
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
