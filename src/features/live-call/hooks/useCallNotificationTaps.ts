import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices, type PushData } from '@/src/services';
import { useSession } from '@/src/shared/hooks/useSession';

import { selectCurrentLeg } from '../lib/legs';
import { syncLiveLegs, useLiveCallStore } from '../lib/live-call-store';

async function openNotifiedCall({ type, callId }: PushData, deviceId: string): Promise<void> {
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

export function useCallNotificationTaps(): void {
  const { notifications } = useServices();
  const { deviceId } = useSession();
  useEffect(
    () => notifications.addTapListener((data) => void openNotifiedCall(data, deviceId)),
    [notifications, deviceId],
  );
}
