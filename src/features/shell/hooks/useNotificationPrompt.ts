import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent } from 'react';

import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';
import { usePermission } from '@/src/shared/hooks/usePermission';

const STORAGE_KEY = 'deskbell.notification-prompt-shown';

/** Shows the system's notification prompt once per installation, when the screen is focused. */
export function useNotificationPrompt(): void {
  const { status, enablePermission } = usePermission('notifications');
  const canPrompt = useIsScreenFocused() && status === 'requestable';

  // Android stays `requestable` after one denial, so the status alone would prompt again.
  const promptOnce = useEffectEvent(async () => {
    if (await AsyncStorage.getItem(STORAGE_KEY)) return;
    await AsyncStorage.setItem(STORAGE_KEY, 'true');
    await enablePermission();
  });

  useEffect(() => {
    if (canPrompt) void promptOnce();
  }, [canPrompt]);
}
