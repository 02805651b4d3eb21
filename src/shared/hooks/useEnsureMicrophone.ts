import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/src/services';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';

import { getPermissionQueryKey } from './usePermission';

/**
 * Returns a function that resolves to whether the microphone may be used. It shows the system
 * prompt if it can, and offers to open system settings when access is refused.
 */
export function useEnsureMicrophone(): () => Promise<boolean> {
  const { microphonePermission } = useServices();
  const confirm = useConfirm();
  const queryClient = useQueryClient();

  return async () => {
    const status = await microphonePermission.request();
    queryClient.setQueryData(getPermissionQueryKey('microphone'), status);
    if (status === 'granted') return true;

    const shouldOpenSettings = await confirm({
      title: 'Allow microphone access',
      message: 'Deskbell needs the microphone for calls and greetings. Turn it on in Settings.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await microphonePermission.openSettings();
    return false;
  };
}
