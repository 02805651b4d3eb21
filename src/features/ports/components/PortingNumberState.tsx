import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { useIsOwner } from '@/src/shared/hooks/useSession';

const VIEW_NUMBERS_ACTION = { label: 'View numbers', onPress: () => router.push('/numbers') };

/** The empty state of a screen whose only numbers are still porting. */
export function PortingNumberState(): ReactElement {
  const isOwner = useIsOwner();
  return (
    <EmptyState
      icon="phone-sync-outline"
      title="Your number is on its way"
      message="You can call and text from it once it has moved and is paid for."
      action={isOwner ? VIEW_NUMBERS_ACTION : undefined}
    />
  );
}
