import { api } from './request';
import type { Schemas } from './types';

export type Port = Schemas['Port'];

export const PORTS_QUERY_KEY = ['ports'];

export function listPorts(): Promise<Port[]> {
  return api.get('/ports');
}

export function getPort(portId: string): Promise<Port> {
  return api.get('/ports/{portId}', { path: { portId } });
}

export function submitPort(body: Schemas['PortSubmissionRequest']): Promise<Port> {
  return api.post('/ports', { body });
}

export function resubmitPort(
  portId: string,
  body: Schemas['PortResubmissionRequest'],
): Promise<Port> {
  return api.put('/ports/{portId}', { path: { portId }, body });
}

export function deletePort(portId: string): Promise<void> {
  return api.delete('/ports/{portId}', { path: { portId } });
}

/** Puts the port's number into a free paid slot. Without one, it fails with `payment_required`. */
export function payForPort(portId: string): Promise<Port> {
  return api.post('/ports/{portId}/payment', { path: { portId } });
}
