import type { ReactElement } from 'react';

import type { Port } from '@/src/api/ports';
import { Banner } from '@/src/shared/feedback/Banner';

import { isPortOpen } from '../lib/states';

interface PortNoticeProps {
  port: Port;
  /** Whether the port's number is active. */
  isActive: boolean;
}

/** What the owner has to do next, or that there is nothing to do. */
export function PortNotice({ port, isActive }: PortNoticeProps): ReactElement | null {
  if (port.state === 'rejected') {
    return <Banner tone="error" title="Your request was rejected" message={port.rejectReason} />;
  }
  if (isPortOpen(port)) {
    return port.needsPayment ? (
      <Banner
        title="Subscribe before it arrives"
        message="Without a subscription, this number stops taking calls the moment it moves."
      />
    ) : (
      <Banner
        tone="success"
        title="Paid and on its way"
        message="It starts ringing in Deskbell as soon as it arrives."
      />
    );
  }
  if (port.needsPayment) {
    return (
      <Banner
        tone="error"
        title="This number isn’t taking calls"
        message="Subscribe to turn it on. Texts that arrive meanwhile are saved."
      />
    );
  }
  if (!isActive) return null;
  return (
    <Banner
      tone="success"
      title="Ready for calls and texts"
      message="You can now cancel this line with your old carrier."
    />
  );
}
