import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useSubscriptions } from '../hooks/useSubscriptions';
import { formatMonthlyTotal } from '../lib/totals';

/** The owner's Settings row that opens Billing. */
export function BillingRow(): ReactElement {
  const total = formatMonthlyTotal(useSubscriptions().data ?? []);
  return (
    <ListRow
      leading={<IconTile icon="credit-card-outline" />}
      title="Billing"
      value={total ? `${total} a month` : undefined}
      chevron
      onPress={() => router.push('/billing')}
    />
  );
}
