import type { ReactElement } from 'react';

import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Screen } from '@/src/shared/layout/Screen';

export function ContactsScreen(): ReactElement {
  return (
    <Screen header={<TabScreenHeader title="Contacts" />}>
      <EmptyState
        icon="account-box-outline"
        title="No contacts yet"
        message="The people your business talks to will appear here, apart from your personal contacts."
      />
    </Screen>
  );
}
