import type { ReactElement } from 'react';

import type { CallLeg } from '@/src/api/calls';

import { useCallStatus } from '../hooks/useCallStatus';
import { CallStatusLine } from './CallLayout';
import { RecordingBadge } from './RecordingBadge';

/** The call's timer and recording indicator. Their ticks render only this component. */
export function CallStatus({ leg }: { leg: CallLeg }): ReactElement {
  const { recordingStartedAt } = leg.call;
  return (
    <>
      <CallStatusLine>{useCallStatus(leg)}</CallStatusLine>
      {recordingStartedAt !== null && <RecordingBadge startedAt={recordingStartedAt} />}
    </>
  );
}
