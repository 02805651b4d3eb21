import { Stack } from 'expo-router';
import { use, type ReactElement } from 'react';

import { AppearanceProvider } from '@/src/providers/AppearanceProvider';
import { SessionProvider } from '@/src/providers/SessionProvider';
import { SessionContext } from '@/src/shared/hooks/useSession';

export { CrashScreen as ErrorBoundary } from '@/src/features/shell/components/CrashScreen';

export default function RootLayout(): ReactElement {
  return (
    <AppearanceProvider>
      <SessionProvider>
        <RootStack />
      </SessionProvider>
    </AppearanceProvider>
  );
}

/** When a guard closes the current route, the stack falls back to `index`, which redirects. */
function RootStack(): ReactElement {
  const session = use(SessionContext);
  const isMember = Boolean(session?.member);

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={session === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={session !== null && !isMember}>
        <Stack.Screen name="(onboarding)" />
      </Stack.Protected>
      <Stack.Protected guard={isMember}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
    </Stack>
  );
}
