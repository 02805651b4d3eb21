import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BillingRow } from '@/src/features/billing/components/BillingRow';
import { formatTimeZone } from '@/src/features/onboarding/lib/time-zones';
import { SetupRows } from '@/src/features/team/components/SetupRows';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

export function BusinessGroup(): ReactElement {
  const { timeZone } = useBusiness();
  return (
    <ListGroup label="Business">
      <BillingRow />
      <ListRow
        leading={<IconTile icon="storefront-outline" />}
        title="Name and time zone"
        subtitle={formatTimeZone(timeZone)}
        chevron
        onPress={() => router.push('/business-profile')}
      />
      <SetupRows />
    </ListGroup>
  );
}
