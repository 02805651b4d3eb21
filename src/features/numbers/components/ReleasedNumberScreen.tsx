import type { ReactElement } from 'react';

import type { PhoneNumber } from '@/src/api/types';
import { useSubscriptions } from '@/src/features/billing/hooks/useSubscriptions';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';
import { ExplanationRow } from '@/src/shared/ui/ExplanationRow';
import { ListGroup } from '@/src/shared/ui/ListGroup';

import { useResetToNumbers } from '../hooks/useResetToNumbers';
import { NumberCard } from './NumberCard';
import { StoreBillingWarning } from './StoreBillingWarning';

export function ReleasedNumberScreen({ number }: { number: PhoneNumber }): ReactElement {
  const resetToNumbers = useResetToNumbers();
  const unusedSubscription = useSubscriptions().data?.find(
    (subscription) => !subscription.number && subscription.state === 'active',
  );
  return (
    <Screen
      title="Number released"
      footer={<Button label="Done" onPress={() => resetToNumbers()} />}
    >
      <NumberCard
        heading={number.label}
        e164={number.e164}
        caption="Calls and texts to it no longer reach you."
      />
      {unusedSubscription && (
        <StoreBillingWarning
          message="You’re paying for a subscription with no number. Cancel it in the store, or add a number at no extra cost."
          sku={unusedSubscription.sku}
        />
      )}
      <ListGroup>
        <ExplanationRow
          icon="history"
          title="Your history stays"
          message="Find it in Calls and Messages. The number’s next owner can’t see it."
        />
        <ExplanationRow
          icon="bullhorn-outline"
          title="Tell your customers"
          message="Take the number off your website, listings and signs."
        />
      </ListGroup>
    </Screen>
  );
}
