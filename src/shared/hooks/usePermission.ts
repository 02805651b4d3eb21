import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices, type PermissionStatus } from '@/src/services';

export type PermissionName = 'notifications' | 'microphone' | 'contacts';

interface PermissionState {
  /** Undefined until first read. It is read again whenever the app returns to the foreground. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens system settings when the prompt is blocked. */
  enablePermission: () => Promise<void>;
}

export function getPermissionQueryKey(name: PermissionName): string[] {
  return ['permission', name];
}

export function usePermission(name: PermissionName): PermissionState {
  const { notifications, microphonePermission, addressBook } = useServices();
  const permission = {
    notifications: notifications.permission,
    microphone: microphonePermission,
    contacts: addressBook.permission,
  }[name];
  const queryKey = getPermissionQueryKey(name);
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => permission.getStatus(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function enablePermission(): Promise<void> {
    if (status === 'blocked') await permission.openSettings();
    else queryClient.setQueryData(queryKey, await permission.request());
  }

  return { status, enablePermission };
}
