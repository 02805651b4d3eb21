import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Subscription } from '@/src/api/billing';
import { NumberListCard } from '@/src/features/numbers/components/NumberListCard';
import { formatPrice } from '@/src/features/numbers/lib/price';
import { describePurchaseFailure } from '@/src/features/numbers/lib/purchase-failure';
import { Banner } from '@/src/shared/feedback/Banner';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Button, type ButtonProps } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { useOpenStore } from '../hooks/useOpenStore';
import { useResubscribe } from '../hooks/useResubscribe';
import { describeSubscription, type NextStep } from '../lib/subscription-status';

interface SubscriptionCardProps {
  subscription: Subscription;
  /** Names the store's product, which tells several subscriptions apart there. */
  showsStoreName: boolean;
}

export function SubscriptionCard({
  subscription,
  showsStoreName,
}: SubscriptionCardProps): ReactElement {
  const { number, sku, slot, state } = subscription;
  const openStore = useOpenStore();
  const resubscription = useResubscribe(sku);
  const { badge, text, steps } = describeSubscription(subscription);
  const failure = resubscription.error && describePurchaseFailure(resubscription.error);

  const buttons: Record<NextStep, ButtonProps> = {
    pickNumber: { label: 'Pick a number', onPress: () => router.push('/numbers/search') },
    updatePayment: { label: 'Update payment method', onPress: () => openStore(sku) },
    resumeInStore: { label: 'Keep this number', onPress: () => openStore(sku) },
    cancelInStore: { label: 'Open the store', onPress: () => openStore(sku) },
    resubscribe: {
      label: 'Subscribe again',
      loading: resubscription.isPending,
      onPress: () => resubscription.mutate(),
    },
  };

  return (
    <NumberListCard
      label={number?.label ?? (state === 'pending' ? 'New subscription' : 'Not in use')}
      badge={badge}
      title={number ? formatPhoneNumber(number.e164) : 'No number yet'}
      caption={`${formatPrice(subscription)} a month`}
    >
      <Text variant="detail">{text}</Text>
      {showsStoreName && (
        <Text variant="detail" color="textSecondary">
          {`The store lists it as “Subscription ${slot}”.`}
        </Text>
      )}
      {steps.length > 0 && (
        <View style={styles.actions}>
          {failure && steps.includes('resubscribe') && (
            <Banner tone={failure.tone} title={failure.title} message={failure.message} />
          )}
          {steps.map((step, index) => (
            <Button key={step} {...buttons[step]} variant={index === 0 ? 'primary' : 'tonal'} />
          ))}
        </View>
      )}
    </NumberListCard>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginTop: spacing.sm } });
