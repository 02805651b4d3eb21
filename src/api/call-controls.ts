import type { CallLeg } from './calls';
import { api } from './request';
import type { Schemas } from './types';

export type TransferRequest = Schemas['StartTransferRequest'];

export function startRecording(callId: string): Promise<CallLeg> {
  return api.put('/calls/{callId}/recording', { path: { callId } });
}

export function stopRecording(callId: string): Promise<CallLeg> {
  return api.delete('/calls/{callId}/recording', { path: { callId } });
}

export function startTransfer(callId: string, body: TransferRequest): Promise<CallLeg> {
  return api.post('/calls/{callId}/transfer', { path: { callId }, body });
}

export function cancelTransfer(callId: string): Promise<CallLeg> {
  return api.delete('/calls/{callId}/transfer', { path: { callId } });
}

export function completeTransfer(callId: string): Promise<CallLeg> {
  return api.post('/calls/{callId}/transfer/complete', { path: { callId } });
}
