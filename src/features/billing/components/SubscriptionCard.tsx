import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Subscription } from '@/src/api/billing';
import { formatPrice } from '@/src/features/numbers/lib/price';
import { describePurchaseFailure } from '@/src/features/numbers/lib/purchase-failure';
import { Banner } from '@/src/shared/feedback/Banner';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Badge } from '@/src/shared/ui/Badge';
import { Button, type ButtonProps } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, spacing } from '@/src/theme';

import { useOpenStore } from '../hooks/useOpenStore';
import { useResubscribe } from '../hooks/useResubscribe';
import { describeSubscription, type NextStep } from '../lib/subscription-status';

export function SubscriptionCard({ subscription }: { subscription: Subscription }): ReactElement {
  const { number, sku, slot } = subscription;
  const styles = useStyles();
  const openStore = useOpenStore();
  const resubscription = useResubscribe(sku);
  const { badge, text, steps } = describeSubscription(subscription);
  const failure = resubscription.error && describePurchaseFailure(resubscription.error);

  const buttons: Record<NextStep, ButtonProps> = {
    pickNumber: { label: 'Pick a number', onPress: () => router.push('/numbers/search') },
    updatePayment: { label: 'Update payment method', onPress: () => openStore(sku) },
    resumeInStore: { label: 'Keep this number', onPress: () => openStore(sku) },
    resubscribe: {
      label: 'Subscribe again',
      loading: resubscription.isPending,
      onPress: () => resubscription.mutate(),
    },
  };

  return (
    <Card>
      <View style={styles.heading}>
        <Text weight="semiBold" color="textSecondary" numberOfLines={2} style={styles.label}>
          {number?.label ?? 'Unused'}
        </Text>
        <Badge dot {...badge} />
      </View>
      <Text variant="title">{number ? formatPhoneNumber(number.e164) : 'No number yet'}</Text>
      <Text variant="detail" color="textSecondary">
        {`${formatPrice(subscription)} a month · Subscription ${slot}`}
      </Text>
      <View style={styles.details}>
        <Text variant="detail">{text}</Text>
        {failure && steps.includes('resubscribe') && (
          <Banner tone={failure.tone} title={failure.title} message={failure.message} />
        )}
        {steps.map((step, index) => (
          <Button
            key={step}
            {...buttons[step]}
            size="small"
            variant={index === 0 ? 'primary' : 'tonal'}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  details: {
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
