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
  const isRinging = leg.state === 'ringing';
  const isRecording = !isRinging && leg.call.recordingStartedAt !== null;
  const callIcon = isRinging ? 'phone-ring' : 'phone-in-talk';
  const labelParts = [
    'Return to call',
    status,
    isRecording && 'Recording',
    describeRemoteParty(leg.call).name,
  ];
  return (
    <StatusStrip
      tone={isRecording ? 'recording' : 'accent'}
      icon={isRecording ? 'record-circle-outline' : callIcon}
      label={labelParts.filter(Boolean).join(' · ')}
      onPress={() => router.navigate('/live-call')}
    />
  );
}
