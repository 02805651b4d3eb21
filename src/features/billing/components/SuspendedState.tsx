import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { useIsOwner } from '@/src/shared/hooks/useSession';

/** Replaces New message while the member's only numbers are suspended. */
export function SuspendedState(): ReactElement {
  const isOwner = useIsOwner();
  return (
    <EmptyState
      icon="message-off-outline"
      tone="error"
      title="Texting is paused"
      message="A suspended number can’t send texts. Texts from your customers are still saved."
      action={
        isOwner ? { label: 'Open Billing', onPress: () => router.push('/billing') } : undefined
      }
    />
  );
}
