import type { InfiniteData } from '@tanstack/react-query';
import { isSameDay } from 'date-fns';

import type { CallFilter, CallLogParams, CallPage } from '@/src/api/calls';
import type { Call } from '@/src/api/types';
import { formatDay } from '@/src/shared/lib/date-time';

export type CallLog = InfiniteData<CallPage>;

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

/** The server's order: newest first, then by descending id. */
function compareCalls(first: Call, second: Call): number {
  return (
    Date.parse(second.startedAt) - Date.parse(first.startedAt) || second.id.localeCompare(first.id)
  );
}

/** Inserts, replaces or removes `call`. One older than the loaded pages arrives with its page. */
export function applyCallToLog(log: CallLog, params: CallLogParams, call: Call): CallLog {
  const cachedCall = log.pages.flatMap((page) => page.results).find(({ id }) => id === call.id);
  if (cachedCall && cachedCall.version > call.version) return log;

  const isListed =
    FILTER_PREDICATES[params.filter](call) && (params.numberId ?? call.numberId) === call.numberId;
  const pageIndex = log.pages.findIndex(
    (page) =>
      page.nextCursor === null || page.results.some((other) => compareCalls(call, other) <= 0),
  );
  const pages = log.pages.map((page, index) => {
    const results = page.results.filter(({ id }) => id !== call.id);
    if (isListed && index === pageIndex) results.push(call);
    return { ...page, results: results.sort(compareCalls) };
  });
  return { ...log, pages };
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
