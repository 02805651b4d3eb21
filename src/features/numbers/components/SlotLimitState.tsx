import type { ReactElement } from 'react';

import { getErrorMessage } from '@/src/api/errors';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { navigateBack } from '@/src/shared/layout/StackHeader';

export function SlotLimitState({ error }: { error: unknown }): ReactElement {
  return (
    <EmptyState
      icon="phone-lock-outline"
      tone="warning"
      title="No room for another number"
      message={getErrorMessage(error)}
      secondaryAction={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
