import type { ReactElement } from 'react';

import { LiveCallScreen } from '@/src/features/live-call/components/LiveCallScreen';
import { ColorSchemeOverride } from '@/src/theme';

/** The call screens look the same in light and dark mode. */
export default function LiveCallRoute(): ReactElement {
  return (
    <ColorSchemeOverride value="light">
      <LiveCallScreen />
    </ColorSchemeOverride>
  );
}
