import { ExpoRoot } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { RootProviders } from './providers/RootProviders';
import type { Services } from './services';

const routes = require.context('../app', true, /\.tsx$/);

/** The root component. `children` render beside the routes, for a service's own sheets. */
export function App({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <RootProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </RootProviders>
  );
}
