import { isSameDay } from 'date-fns';

import type { CallFilter, CallLogParams } from '@/src/api/calls';
import { applyRowToPages, type PagedList } from '@/src/api/paged-cache';
import type { Call } from '@/src/api/types';
import { formatDay } from '@/src/shared/lib/date-time';

export type CallLog = PagedList<Call>;

export type CallLogItem =
  | { type: 'day'; key: string; label: string }
  | { type: 'call'; key: string; call: Call; isFirst: boolean; isLast: boolean };

export function isUnanswered(call: Call): boolean {
  return call.state === 'missed' || call.state === 'voicemail';
}

const FILTER_PREDICATES: Record<CallFilter, (call: Call) => boolean> = {
  all: () => true,
  missed: isUnanswered,
  voicemail: (call) => call.state === 'voicemail',
};

export function applyCallToLog(log: CallLog, params: CallLogParams, call: Call): CallLog {
  const isListed =
    FILTER_PREDICATES[params.filter](call) && (params.numberId ?? call.numberId) === call.numberId;
  return applyRowToPages(log, call, { isListed, getTimestamp: (row) => row.startedAt });
}

/** Flattens `calls`, which are newest first, into rows under one heading per day. */
export function buildCallLogItems(calls: Call[], now: number): CallLogItem[] {
  return calls.flatMap((call, index): CallLogItem[] => {
    const isOnSameDay = (other?: Call): boolean =>
      other !== undefined && isSameDay(other.startedAt, call.startedAt);
    const isFirst = !isOnSameDay(calls[index - 1]);
    const isLast = !isOnSameDay(calls[index + 1]);
    const row: CallLogItem = { type: 'call', key: call.id, call, isFirst, isLast };
    if (!isFirst) return [row];
    const label = formatDay(call.startedAt, now);
    return [{ type: 'day', key: label, label }, row];
  });
}
