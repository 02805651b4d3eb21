import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Offer } from '@/src/api/billing';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { Banner } from '@/src/shared/feedback/Banner';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useRunWhenFocused } from '@/src/shared/hooks/useRunWhenFocused';
import { Screen } from '@/src/shared/layout/Screen';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { formatPhoneNumber, normalizePhoneNumber } from '@/src/shared/lib/phone-number';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';

import { useOffer } from '../hooks/useOffer';
import { usePurchaseNumber } from '../hooks/usePurchaseNumber';
import { useResetToNumbers } from '../hooks/useResetToNumbers';
import { formatPrice } from '../lib/price';
import {
  describePurchaseFailure,
  PENDING_PAYMENT,
  type PurchaseFailure,
} from '../lib/purchase-failure';
import { NumberCard } from './NumberCard';
import { OfferSummary } from './OfferSummary';
import { PaidSlotBanner } from './PaidSlotBanner';

function getPurchaseLabel(offer: Offer): string {
  if (offer.isPending) return 'Check again';
  return offer.isPaid ? 'Get this number' : `Subscribe for ${formatPrice(offer)} a month`;
}

/** Whether a payment is pending follows `offer`, because the store settles it at any time. */
function getFailure(error: Error | null, offer: Offer | undefined): PurchaseFailure | null {
  const failure = error && describePurchaseFailure(error);
  if (failure && failure !== PENDING_PAYMENT) return failure;
  return offer?.isPending ? PENDING_PAYMENT : null;
}

export function CheckoutScreen(): ReactElement {
  const params = useLocalSearchParams<{ e164?: string; locality?: string }>();
  const e164 = normalizePhoneNumber(params.e164 ?? '');
  if (!e164) return <Redirect href="/numbers/search" />;
  return <Checkout e164={e164} locality={params.locality} />;
}

function Checkout({ e164, locality }: { e164: string; locality?: string }): ReactElement {
  const offerQuery = useOffer();
  const offer = offerQuery.data;
  const purchase = usePurchaseNumber(e164);
  const resetToNumbers = useResetToNumbers();
  const runWhenFocused = useRunWhenFocused();
  const showToast = useToast();
  const failure = getFailure(purchase.error, offer);

  function startPurchase(): void {
    purchase.mutate(undefined, {
      onSuccess: () => {
        runWhenFocused(resetToNumbers);
        showToast(`${formatPhoneNumber(e164)} is ready for calls`);
      },
      onError: playErrorHaptic,
    });
  }

  const footer = offer && (
    <>
      {failure?.isNumberUnavailable ? (
        <Button label="Pick another number" onPress={() => router.dismissTo('/numbers/search')} />
      ) : (
        <Button
          label={purchase.isPending ? 'Getting your number…' : getPurchaseLabel(offer)}
          loading={purchase.isPending}
          onPress={startPurchase}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        Cancel any time in your store account.
      </Text>
    </>
  );

  return (
    <Screen title="Checkout" footer={footer}>
      <NumberCard heading="Your new business number" e164={e164} caption={locality} />
      {failure && <Banner tone={failure.tone} title={failure.title} message={failure.message} />}
      {offer?.isPaid && !purchase.isPending && <PaidSlotBanner />}
      <QueryContent query={offerQuery} skeleton={<ListSkeleton rowCount={4} avatar={false} />}>
        {(loadedOffer) => <OfferSummary offer={loadedOffer} />}
      </QueryContent>
    </Screen>
  );
}
