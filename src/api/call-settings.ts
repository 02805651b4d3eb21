import { api } from './request';
import type { Schemas } from './types';

export type CallSettings = Schemas['CallSettings'];
export type CallSettingsChanges = Schemas['PatchedCallSettingsChangesRequest'];

export const CALL_SETTINGS_QUERY_KEY = ['business'];

export function getCallSettings(): Promise<CallSettings> {
  return api.get('/business');
}

export function updateCallSettings(body: CallSettingsChanges): Promise<CallSettings> {
  return api.patch('/business', { body });
}
