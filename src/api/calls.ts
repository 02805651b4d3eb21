import { api } from './request';
import type { paths } from './schema';
import type { Schemas } from './types';

export type CallDetail = Schemas['CallDetail'];
export type CallLeg = Schemas['CallLeg'];
export type CallPage = Schemas['CallPage'];
export type Recording = Schemas['Recording'];
export type CallStep = Schemas['CallStep'];
export type CallFilter = NonNullable<
  NonNullable<paths['/calls']['get']['parameters']['query']>['filter']
>;

export interface CallLogParams {
  filter: CallFilter;
  numberId?: string;
  query?: string;
}

export const CALLS_QUERY_KEY = ['calls'];
/** Each log's key is this prefix followed by its `CallLogParams`. */
export const CALL_LOG_QUERY_KEY = ['calls', 'log'];
/** Like `CALL_LOG_QUERY_KEY`, for the logs that have a `query`, which are not persisted. */
export const CALL_SEARCH_QUERY_KEY = ['calls', 'search'];
export const CALL_SUMMARY_QUERY_KEY = ['call-summary'];
export const LIVE_LEGS_QUERY_KEY = ['calls', 'live'];

export function getCallQueryKey(callId: string): string[] {
  return ['calls', 'detail', callId];
}

export function listCalls(params: CallLogParams, cursor: string | undefined): Promise<CallPage> {
  return api.get('/calls', { query: { ...params, cursor } });
}

export function getCallSnapshot(): Promise<CallPage> {
  return api.get('/calls/snapshot');
}

export function getCall(callId: string): Promise<CallDetail> {
  return api.get('/calls/{callId}', { path: { callId } });
}

export function getCallSummary(): Promise<Schemas['CallSummary']> {
  return api.get('/calls/summary');
}

export function markCallsSeen(): Promise<void> {
  return api.post('/calls/seen');
}

export function markVoicemailHeard(callId: string): Promise<void> {
  return api.post('/calls/{callId}/voicemail/heard', { path: { callId } });
}

export function deleteRecording(callId: string, recordingId: string): Promise<void> {
  return api.delete('/calls/{callId}/recordings/{recordingId}', { path: { callId, recordingId } });
}

export function listLiveLegs(): Promise<CallLeg[]> {
  return api.get('/calls/live');
}

export function placeCall(body: Schemas['PlaceCallRequest']): Promise<CallLeg> {
  return api.post('/calls', { body });
}

export function answerCall(callId: string): Promise<CallLeg> {
  return api.post('/calls/{callId}/answer', { path: { callId } });
}

export function declineCall(callId: string): Promise<CallLeg> {
  return api.post('/calls/{callId}/decline', { path: { callId } });
}

export function hangUpCall(callId: string): Promise<CallLeg> {
  return api.post('/calls/{callId}/hang-up', { path: { callId } });
}

export function sendDtmf(callId: string, digit: string): Promise<void> {
  return api.post('/calls/{callId}/dtmf', { path: { callId }, body: { digit } });
}
