import type { ReactElement } from 'react';

import { useOpenStore } from '@/src/features/billing/hooks/useOpenStore';
import { Banner } from '@/src/shared/feedback/Banner';

interface StoreBillingWarningProps {
  message: string;
  /** The subscription to open. Without it, the store lists them all. */
  sku?: string;
}

export function StoreBillingWarning({ message, sku }: StoreBillingWarningProps): ReactElement {
  const openStore = useOpenStore();
  return (
    <Banner
      icon="credit-card-outline"
      title="Billing continues until you cancel"
      message={message}
      action={{ label: 'Open the store', onPress: () => openStore(sku) }}
    />
  );
}
