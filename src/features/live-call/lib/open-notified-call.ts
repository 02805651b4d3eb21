import { router } from 'expo-router';

import type { CallPushData } from '@/src/services';

import { selectCurrentLeg } from './legs';
import { syncLiveLegs, useLiveCallStore } from './live-call-store';

export async function openNotifiedCall(
  { type, callId }: CallPushData,
  deviceId: string,
): Promise<void> {
  if (type === 'call.incoming') {
    // After a failed request the store decides, and Call Detail reports the connection error.
    await syncLiveLegs(deviceId).catch(() => {});
    if (selectCurrentLeg(useLiveCallStore.getState().legs, deviceId)) {
      router.navigate('/live-call');
      return;
    }
  }
  router.push(`/calls/${callId}`);
}
