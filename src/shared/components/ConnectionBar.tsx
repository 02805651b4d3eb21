import type { ReactElement } from 'react';

import { NO_CONNECTION_MESSAGE } from '@/src/api/errors';
import { StatusStrip } from '@/src/shared/feedback/StatusStrip';
import { useIsConnected } from '@/src/stores/connection-store';

export function ConnectionBar(): ReactElement | null {
  return useIsConnected() ? null : <StatusStrip icon="wifi-off" label={NO_CONNECTION_MESSAGE} />;
}
