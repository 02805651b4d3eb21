import type { ReactElement } from 'react';

import type { CallLeg } from '@/src/api/calls';
import { useSession } from '@/src/shared/hooks/useSession';

import { closeLeg } from '../lib/live-call-store';
import { CallButton } from './CallButton';

export function HangUpButton({ leg }: { leg: CallLeg }): ReactElement {
  const { deviceId } = useSession();
  return (
    <CallButton
      variant="hangUp"
      icon="phone-hangup"
      label="Hang up"
      hideLabel
      onPress={() => closeLeg(leg, deviceId, 'hung_up')}
    />
  );
}
