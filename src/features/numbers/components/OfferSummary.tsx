import { addMonths } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Offer } from '@/src/api/billing';
import { formatBillingDate } from '@/src/features/billing/lib/billing-date';
import { Card } from '@/src/shared/ui/Card';
import { FactRow } from '@/src/shared/ui/FactRow';
import { Icon } from '@/src/shared/ui/Icon';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { formatMoney, formatPrice } from '../lib/price';

const BENEFITS = [
  'Calls and texts for your whole team',
  'Receptionist, extensions and voicemail',
  'Recording and spam blocking',
];

export function OfferSummary({ offer }: { offer: Offer }): ReactElement {
  return (
    <>
      <Card style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check-circle" size={20} color="success" />
            <Text style={styles.benefitText}>{benefit}</Text>
          </View>
        ))}
      </Card>
      <ListGroup>
        <FactRow label="Monthly price" value={formatPrice(offer)} />
        {offer.isPaid ? (
          <FactRow label="Due today" value={formatMoney(0, offer.currency)} />
        ) : (
          <FactRow label="Renews" value={formatBillingDate(addMonths(new Date(), 1))} />
        )}
        <FactRow label="Paid with" value="Your store account" />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.sm },
  benefit: { flexDirection: 'row', gap: spacing.md },
  benefitText: { flex: 1 },
});
