import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { CallLeg } from '@/src/api/calls';
import { useCurrentMember, useSession } from '@/src/shared/hooks/useSession';
import { formatDuration } from '@/src/shared/lib/duration';

import { describeOutcome } from '../lib/call-text';
import { CallDetailLine, CallLayout, CallStatusLine } from './CallLayout';

export function EndedCall({ leg }: { leg: CallLeg }): ReactElement {
  const { deviceId } = useSession();
  const outcome = describeOutcome(leg, deviceId, useCurrentMember().id);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(outcome);
  }, [outcome]);

  return (
    <CallLayout call={leg.call}>
      <CallStatusLine>{outcome}</CallStatusLine>
      {leg.call.durationSec > 0 && (
        <CallDetailLine>{formatDuration(leg.call.durationSec)}</CallDetailLine>
      )}
    </CallLayout>
  );
}
