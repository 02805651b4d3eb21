import type { ReactElement } from 'react';

import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';

/** Replaces a call or conversation that is a 404, as when an old notification is tapped. */
export function NoAccessScreen({ title }: { title: 'Call' | 'Conversation' }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-outline"
        title={`You can’t open this ${title.toLowerCase()}`}
        message="It may be on a business number that isn’t assigned to you."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
