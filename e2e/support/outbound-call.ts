import { randomUUID } from 'node:crypto';

import { callApi } from './api';

/** Calls `to` as the member with `token`, connects the media as the app would, and returns the call id. */
export async function placeOutboundCall(
  token: string,
  numberId: string,
  to: string,
): Promise<string> {
  const body = { id: randomUUID(), numberId, to };
  const leg = await callApi<{ id: string }>('POST', '/calls', { token, body });
  await callApi('POST', `/dev/legs/${leg.id}/connect`);
  return body.id;
}
