import type { ReactElement } from 'react';

import type { Call } from '@/src/api/types';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';

import { useTransferSteps } from '../hooks/useTransferSteps';
import { getTransferrerName } from '../lib/call-text';
import { describeTransferFailure } from '../lib/transfers';
import { TransferCard } from './TransferCard';

/** Explains a ringing leg of a call that is being transferred. */
export function IncomingTransferCard({ call }: { call: Call }): ReactElement {
  if (call.transfer?.state === 'returning') return <ReturningCallCard call={call} />;
  const title = `${getTransferrerName(call)} is transferring ${describeRemoteParty(call).name}`;
  return <TransferCard icon="phone-forward" title={title} />;
}

function ReturningCallCard({ call }: { call: Call }): ReactElement {
  const failure = describeTransferFailure(useTransferSteps(call));
  return (
    <TransferCard
      icon="arrow-u-left-top"
      title={failure ?? 'The transfer didn’t go through'}
      message="Answer to take the call back, or it goes to voicemail."
    />
  );
}
