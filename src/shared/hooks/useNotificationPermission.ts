import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices, type PermissionStatus } from '@/src/services';

const QUERY_KEY = ['notification-permission'];

interface NotificationPermission {
  /** Undefined until first read. It is read again whenever the app returns to the foreground. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens system settings when the prompt is blocked. */
  enableNotifications: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { permission } = useServices().notifications;
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => permission.getStatus(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function enableNotifications(): Promise<void> {
    if (status === 'blocked') await permission.openSettings();
    else queryClient.setQueryData(QUERY_KEY, await permission.request());
  }

  return { status, enableNotifications };
}
