import { Redirect } from 'expo-router';
import { use, type ReactElement } from 'react';

import { SessionContext } from '@/src/shared/hooks/useSession';

/** Redirects to the first screen that the session allows. */
export function StartRedirect(): ReactElement {
  const session = use(SessionContext);
  if (!session) return <Redirect href="/sign-in" />;
  return <Redirect href={session.member ? '/calls' : '/onboarding'} />;
}
