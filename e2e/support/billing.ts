import { expect } from '@playwright/test';

import type { StoreAction } from '../../server/dev/simulator/static/types';
import type { Schemas } from '../../src/api/types';
import { callApi } from './api';

function listSubscriptions(token: string): Promise<Schemas['Subscription'][]> {
  return callApi('GET', '/billing/subscriptions', { token });
}

/** Applies each action to the subscription of `slot` in the store, and waits for its effect. */
export async function changeSubscription(
  token: string,
  slot: number,
  ...actions: StoreAction[]
): Promise<void> {
  const findSubscription = async (): Promise<Schemas['Subscription'] | undefined> =>
    (await listSubscriptions(token)).find((subscription) => subscription.slot === slot);
  for (const action of actions) {
    await expect.poll(async () => (await findSubscription())?.periodEndsAt).toBeTruthy();
    const subscription = await findSubscription();
    await callApi('POST', `/dev/subscriptions/${subscription?.id}/actions`, { body: { action } });
    await expect.poll(findSubscription, { intervals: [100] }).not.toEqual(subscription);
  }
}
