import { useQuery } from '@tanstack/react-query';

import { setPushToken } from '@/src/api/session';
import { useServices } from '@/src/services';
import { usePermission } from '@/src/shared/hooks/usePermission';

/**
 * Keeps the server's push token for this device in step with the notification permission. The
 * request is idempotent and runs as a query, so a failure is retried on foreground and reconnect.
 */
export function usePushRegistration(): void {
  const { notifications } = useServices();
  const { status } = usePermission('notifications');
  const isGranted = status === 'granted';

  useQuery({
    queryKey: ['push-registration', isGranted],
    queryFn: async () => {
      const pushToken = isGranted ? await notifications.getPushToken() : null;
      await setPushToken(pushToken);
      return pushToken;
    },
    enabled: status !== undefined,
    staleTime: Infinity,
    gcTime: 0,
  });
}
