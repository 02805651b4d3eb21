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
