import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { OnboardingFormProvider } from '@/src/features/onboarding/components/OnboardingFormProvider';

export default function OnboardingLayout(): ReactElement {
  return (
    <OnboardingFormProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </OnboardingFormProvider>
  );
}
