import type { ReactElement } from 'react';

import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Screen } from '@/src/shared/layout/Screen';

export function MessagesScreen(): ReactElement {
  return (
    <Screen header={<TabScreenHeader title="Messages" />}>
      <EmptyState
        icon="message-text-outline"
        title="No messages yet"
        message="Texts with your customers will appear here, shared with your team."
      />
    </Screen>
  );
}
