import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CallLeg } from '@/src/api/calls';
import { StatusStrip } from '@/src/shared/feedback/StatusStrip';
import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';

import { useCallStatus } from '../hooks/useCallStatus';
import { useCurrentLeg } from '../hooks/useCurrentLeg';

export function ReturnToCallBar(): ReactElement | null {
  const leg = useCurrentLeg();
  const isScreenFocused = useIsScreenFocused();
  return leg && isScreenFocused ? <CallStrip leg={leg} /> : null;
}

function CallStrip({ leg }: { leg: CallLeg }): ReactElement {
  const status = useCallStatus(leg);
  return (
    <StatusStrip
      tone="accent"
      icon={leg.state === 'ringing' ? 'phone-ring' : 'phone-in-talk'}
      label={`Return to call · ${status} · ${describeRemoteParty(leg.call).name}`}
      onPress={() => router.navigate('/live-call')}
    />
  );
}
