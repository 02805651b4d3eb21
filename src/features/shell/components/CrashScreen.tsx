import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Screen } from '@/src/shared/layout/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen back="none">
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="Deskbell couldn’t show this screen. Everything you saved is safe."
        action={{ label: 'Retry', icon: 'refresh', onPress: retry }}
      />
    </Screen>
  );
}
