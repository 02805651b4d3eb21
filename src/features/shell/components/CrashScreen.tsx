import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/src/shared/feedback/ErrorState';
import { Screen } from '@/src/shared/layout/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen back="none">
      <ErrorState
        title="Something went wrong"
        message="Deskbell couldn’t show this screen. Everything you saved is safe."
        onRetry={retry}
      />
    </Screen>
  );
}
