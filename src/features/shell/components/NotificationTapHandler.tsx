import { router } from 'expo-router';
import { useEffect } from 'react';

import { openNotifiedCall } from '@/src/features/live-call/lib/open-notified-call';
import { useServices } from '@/src/services';
import { useSession } from '@/src/shared/hooks/useSession';

/** The app's only tap listener, because the tap that launched the app is reported once. */
export function NotificationTapHandler(): null {
  const { notifications } = useServices();
  const { deviceId } = useSession();
  useEffect(
    () =>
      notifications.addTapListener((data) => {
        if ('conversationId' in data) {
          router.navigate(`/conversations/${data.conversationId}`);
        } else if ('portId' in data) {
          router.navigate(`/ports/${data.portId}`);
        } else {
          void openNotifiedCall(data, deviceId);
        }
      }),
    [notifications, deviceId],
  );
  return null;
}
