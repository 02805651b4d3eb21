import type { CallLeg } from '@/src/api/calls';
import { useSession } from '@/src/shared/hooks/useSession';

import { selectCurrentLeg } from '../lib/legs';
import { useLiveCallStore } from '../lib/live-call-store';

/** The leg that is connected or ringing on this device. */
export function useCurrentLeg(): CallLeg | undefined {
  const { deviceId } = useSession();
  return useLiveCallStore((state) => selectCurrentLeg(state.legs, deviceId));
}
