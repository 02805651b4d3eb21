import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Subscription } from '@/src/api/billing';
import { Icon } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';
import { spacing } from '@/src/theme';

import { useOpenStore } from '../hooks/useOpenStore';
import { isAwaitingPayment } from '../lib/subscription-status';
import { SubscriptionCard } from './SubscriptionCard';
import { TotalCard } from './TotalCard';

/** The subscriptions that await a payment come before the others. */
export function SubscriptionOverview({
  subscriptions,
}: {
  subscriptions: Subscription[];
}): ReactElement {
  const openStore = useOpenStore();
  const renderCard = (row: Subscription): ReactElement => (
    <SubscriptionCard key={row.id} subscription={row} showsStoreName={subscriptions.length > 1} />
  );
  return (
    <View style={styles.overview}>
      <TotalCard subscriptions={subscriptions} />
      {subscriptions.filter(isAwaitingPayment).map(renderCard)}
      {subscriptions.filter((row) => !isAwaitingPayment(row)).map(renderCard)}
      <ListGroup>
        <ListRow
          role="link"
          leading={<IconTile icon="storefront-outline" />}
          title="Manage in the store"
          subtitle="Change payment or cancel"
          trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
          onPress={openStore}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md, paddingTop: spacing.lg } });
