import type { ReactElement } from 'react';

import { Banner } from '@/src/shared/feedback/Banner';
import { usePermission } from '@/src/shared/hooks/usePermission';

export function NotificationWarning(): ReactElement | null {
  const { status, enablePermission } = usePermission('notifications');
  if (status === undefined || status === 'granted') return null;

  return (
    <Banner
      variant="bar"
      icon="bell-off-outline"
      message="Notifications are off, so calls ring only while Deskbell is open."
      action={{ label: 'Turn on', onPress: enablePermission }}
    />
  );
}
