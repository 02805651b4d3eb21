import type { ReactElement } from 'react';

import { getErrorMessage } from '@/src/api/errors';
import type { PhoneNumber } from '@/src/api/types';
import { useSubscriptions } from '@/src/features/billing/hooks/useSubscriptions';
import { canStillCharge } from '@/src/features/billing/lib/subscription-status';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { FieldError } from '@/src/shared/forms/Field';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Button } from '@/src/shared/ui/Button';
import { ExplanationRow } from '@/src/shared/ui/ExplanationRow';
import { ListGroup } from '@/src/shared/ui/ListGroup';

import { useReleaseNumber } from '../hooks/useReleaseNumber';
import { StoreBillingWarning } from './StoreBillingWarning';

interface ReleaseSheetProps {
  number: PhoneNumber;
  /** The route in the editor, which may not be saved yet. */
  route: PhoneNumber['route'];
  visible: boolean;
  onClose: () => void;
}

export function ReleaseSheet({ number, route, visible, onClose }: ReleaseSheetProps): ReactElement {
  const release = useReleaseNumber(number);
  const subscription = useSubscriptions().data?.find((row) => row.number?.id === number.id);
  // Only a ported number can lack a subscription; for any other, the list has not loaded.
  const isBilled = subscription ? canStillCharge(subscription) : number.state !== 'porting';

  function closeSheet(): void {
    if (release.isPending) return;
    release.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title="Release this number?"
      subtitle={`${formatPhoneNumber(number.e164)} · ${number.label}`}
      footer={
        <>
          <FieldError message={release.error ? getErrorMessage(release.error) : undefined} />
          <Button
            label="Yes, release it"
            variant="destructive"
            loading={release.isPending}
            onPress={() => release.mutate(route)}
          />
        </>
      }
    >
      {isBilled && (
        <StoreBillingWarning
          message="Releasing doesn’t cancel the subscription. Cancel it in the store, or use it for another number."
          sku={subscription?.sku}
        />
      )}
      <ListGroup>
        <ExplanationRow
          icon="phone-off-outline"
          tone="error"
          title="This can’t be undone"
          message="Customers can’t reach you on it, and someone else may get it."
        />
        <ExplanationRow
          icon="message-off-outline"
          tone="error"
          title="Unsent texts are cancelled"
          message="That includes scheduled texts and auto-replies. A call in progress can finish."
        />
        <ExplanationRow
          icon="history"
          title="Your history stays"
          message="Your team can still read its calls, voicemails and texts."
        />
      </ListGroup>
    </Sheet>
  );
}
