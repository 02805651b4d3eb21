import type { ReactElement } from 'react';

import { StatusSwitch } from '@/src/shared/components/StatusSwitch';
import { Screen } from '@/src/shared/layout/Screen';

export function AvailabilityScreen(): ReactElement {
  return (
    <Screen title="Availability">
      <StatusSwitch />
    </Screen>
  );
}
