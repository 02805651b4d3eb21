import type { ReactElement } from 'react';

import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen back="none">
      <EmptyState
        icon="link-variant-off"
        title="This link doesn’t work"
        message="It may be out of date or mistyped."
        action={{ label: 'Back to Deskbell', onPress: navigateBack }}
      />
    </Screen>
  );
}
