import type { ReactElement } from 'react';

import { Banner } from '@/src/shared/feedback/Banner';
import type { Action } from '@/src/shared/ui/Button';

export function PaidSlotBanner({ action }: { action?: Action }): ReactElement {
  return (
    <Banner
      tone="success"
      title="You’ve already paid"
      message="Your subscription covers the next number you pick. You won’t be charged again."
      action={action}
    />
  );
}
