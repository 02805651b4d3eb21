import { useState, type ReactElement } from 'react';

import type { CallLeg } from '@/src/api/calls';
import { useCurrentMember } from '@/src/shared/hooks/useSession';

import { isTransferring } from '../lib/transfers';
import { ActiveCall } from './ActiveCall';
import { AnnouncedTransfer, TransferConsultation } from './TransferProgress';

/** Selects the screen for a leg on this device, by the member's role in any transfer. */
export function ConnectedCall({ leg }: { leg: CallLeg }): ReactElement {
  const { transfer } = leg.call;
  const isTransferrer = isTransferring(leg.call, useCurrentMember().id);
  const [hasStartedTransfer, setHasStartedTransfer] = useState(false);
  if (isTransferrer && !hasStartedTransfer) setHasStartedTransfer(true);

  if (transfer && isTransferrer) return <AnnouncedTransfer leg={leg} transfer={transfer} />;
  if (transfer?.state === 'consulting') return <TransferConsultation leg={leg} />;
  return <ActiveCall leg={leg} isResumed={hasStartedTransfer} />;
}
