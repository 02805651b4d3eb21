import type { CallFilter, CallLogParams } from '@/src/api/calls';
import { applyRowToPages, type PagedList } from '@/src/api/paged-cache';
import type { Call } from '@/src/api/types';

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

export function applyCallToLog(log: CallLog, params: CallLogParams, call: Call): CallLog {
  const isListed =
    FILTER_PREDICATES[params.filter](call) && (params.numberId ?? call.numberId) === call.numberId;
  return applyRowToPages(log, call, { isListed, getTimestamp: (row) => row.startedAt });
}
