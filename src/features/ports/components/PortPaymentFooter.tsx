import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Offer } from '@/src/api/billing';
import { useOffer } from '@/src/features/numbers/hooks/useOffer';
import { formatPrice } from '@/src/features/numbers/lib/price';
import { describePurchaseFailure } from '@/src/features/numbers/lib/purchase-failure';
import { Banner } from '@/src/shared/feedback/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { usePayForPort } from '../hooks/usePortMutations';

function getPaymentLabel(offer?: Offer): string {
  if (!offer) return 'Subscribe';
  return offer.isPaid ? 'Use my paid subscription' : `Subscribe for ${formatPrice(offer)} a month`;
}

export function PortPaymentFooter({ portId }: { portId: string }): ReactElement {
  const offer = useOffer().data;
  const payment = usePayForPort(portId);
  const failure = payment.error && describePurchaseFailure(payment.error);
  return (
    <>
      {failure && (
        <View style={styles.failure}>
          <Banner tone={failure.tone} title={failure.title} message={failure.message} />
        </View>
      )}
      <Button
        label={getPaymentLabel(offer)}
        loading={payment.isPending}
        onPress={() => payment.mutate()}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {offer?.isPaid ? 'You won’t be charged again.' : 'Billed from today. Cancel any time.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ failure: { marginBottom: spacing.sm } });
