import { format, min } from 'date-fns';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/src/shared/feedback/Banner';
import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';
import { useIsOwner } from '@/src/shared/hooks/useSession';

import { useSubscriptions } from '../hooks/useSubscriptions';
import { useSuspendedNumbers } from '../hooks/useSuspendedNumbers';

function openBilling(): void {
  router.push('/billing');
}

/** Reports a suspended number to everyone who uses it, and a failed renewal to the owner. */
export function BillingBar(): ReactElement | null {
  const isOwner = useIsOwner();
  const isScreenFocused = useIsScreenFocused();
  const pathname = usePathname();
  const [firstNumber, ...otherNumbers] = useSuspendedNumbers();

  if (!isScreenFocused || pathname === '/billing') return null;
  if (!firstNumber) return isOwner ? <FailedRenewalBar /> : null;
  const subject =
    otherNumbers.length > 0 ? `${otherNumbers.length + 1} numbers are` : `${firstNumber.label} is`;
  return (
    <Banner
      variant="bar"
      tone="error"
      message={`${subject} suspended.${isOwner ? '' : ' Ask the owner to check Billing.'}`}
      action={isOwner ? { label: 'Restore', onPress: openBilling } : undefined}
    />
  );
}

function FailedRenewalBar(): ReactElement | null {
  const { data: subscriptions = [] } = useSubscriptions();
  const deadlines = subscriptions.flatMap(({ graceEndsAt }) => graceEndsAt ?? []);
  if (deadlines.length === 0) return null;
  return (
    <Banner
      variant="bar"
      message={`A renewal failed. Pay by ${format(min(deadlines), 'MMM d')} to avoid suspension.`}
      action={{ label: 'Fix', onPress: openBilling }}
    />
  );
}
