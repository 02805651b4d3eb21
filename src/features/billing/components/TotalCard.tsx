import { min } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Subscription } from '@/src/api/billing';
import { formatQuantity } from '@/src/shared/lib/quantity';
import { Card } from '@/src/shared/ui/Card';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { formatBillingDate } from '../lib/billing-date';
import { canStillCharge } from '../lib/subscription-status';
import { formatMonthlyTotal } from '../lib/totals';

function describeRenewals(subscriptions: Subscription[]): string {
  const renewing = subscriptions.filter(canStillCharge);
  if (renewing.length === 0) return 'No subscription is set to renew.';
  const countText = formatQuantity(renewing.length, 'subscription');
  const dates = renewing.flatMap(({ state, periodEndsAt }) =>
    state === 'active' && periodEndsAt ? [periodEndsAt] : [],
  );
  return dates.length > 0 ? `${countText} · Next on ${formatBillingDate(min(dates))}` : countText;
}

export function TotalCard({ subscriptions }: { subscriptions: Subscription[] }): ReactElement {
  return (
    <Card variant="brand" style={styles.card}>
      <Text variant="detail" weight="bold" color="accent">
        Monthly total
      </Text>
      <Text variant="display" color="onBrand">
        {formatMonthlyTotal(subscriptions) ?? 'No charges'}
      </Text>
      <Text variant="detail" color="onBrandSecondary">
        {describeRenewals(subscriptions)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xxs } });
