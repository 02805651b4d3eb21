import type { ReactElement } from 'react';

import { Banner } from '@/src/shared/feedback/Banner';
import { useNotificationPermission } from '@/src/shared/hooks/useNotificationPermission';

export function NotificationWarning(): ReactElement | null {
  const { status, enableNotifications } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;

  return (
    <Banner
      variant="bar"
      icon="bell-off-outline"
      message="Notifications are off, so calls ring only while Deskbell is open."
      action={{ label: 'Turn on', onPress: enableNotifications }}
    />
  );
}
