import type { ReactElement } from 'react';

import { useResetToNumbers } from '@/src/features/numbers/hooks/useResetToNumbers';
import { Banner } from '@/src/shared/feedback/Banner';

import { PortForm } from './PortForm';

export function PortRequestScreen(): ReactElement {
  const resetToNumbers = useResetToNumbers();
  return (
    <PortForm
      title="Port my number"
      banner={
        <Banner
          tone="primary"
          icon="receipt-text-outline"
          title="Have a recent bill nearby"
          message="These details must match your carrier’s records. Your number keeps working while it moves."
        />
      }
      onSubmitted={(port) => resetToNumbers(port.id)}
    />
  );
}
