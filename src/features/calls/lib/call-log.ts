import type { CallFilter, CallLogParams } from '@/src/api/calls';
import { applyRowToPages, type PagedList } from '@/src/api/paged-cache';
import type { Call } from '@/src/api/types';
import { createSearchMatcher } from '@/src/shared/lib/search-text';

export type CallLog = PagedList<Call>;

export function isUnanswered(call: Call): boolean {
  return call.state === 'missed' || call.state === 'voicemail';
}

const FILTER_PREDICATES: Record<CallFilter, (call: Call) => boolean> = {
  all: () => true,
  missed: isUnanswered,
  voicemail: (call) => call.state === 'voicemail',
  recorded: (call) => call.recordingCount > 0,
};

/** Creates the client's equivalent of the server's filters for `params`. */
export function createCallMatcher({
  filter,
  numberId,
  query = '',
}: CallLogParams): (call: Call) => boolean {
  const matchesQuery = createSearchMatcher(query);
  return (call) =>
    FILTER_PREDICATES[filter](call) &&
    (numberId ?? call.numberId) === call.numberId &&
    matchesQuery({ ...call.contact, phones: [call.remote] });
}

export function applyCallToLog(log: CallLog, params: CallLogParams, call: Call): CallLog {
  const isListed = createCallMatcher(params)(call);
  return applyRowToPages(log, call, { isListed, getTimestamp: (row) => row.startedAt });
}
