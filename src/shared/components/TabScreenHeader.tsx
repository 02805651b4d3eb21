import type { ReactElement } from 'react';

import { useBusiness } from '@/src/shared/hooks/useSession';
import { TabHeader, type TabHeaderProps } from '@/src/shared/layout/TabHeader';

import { NotificationWarning } from './NotificationWarning';
import { StatusSwitch } from './StatusSwitch';

/** The header of every tab. `subtitle` defaults to the business's name. */
export function TabScreenHeader({
  subtitle,
  ...props
}: Omit<TabHeaderProps, 'right'>): ReactElement {
  const business = useBusiness();
  return (
    <>
      <TabHeader {...props} subtitle={subtitle ?? business.name} right={<StatusSwitch />} />
      <NotificationWarning />
    </>
  );
}
