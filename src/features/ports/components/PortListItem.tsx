import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Port } from '@/src/api/ports';
import { NumberDetail, NumberListCard } from '@/src/features/numbers/components/NumberListCard';
import { NUMBER_BADGES } from '@/src/features/numbers/lib/states';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';

import { isPortOpen, PORT_STATE_LABELS } from '../lib/states';

const REJECTED_BADGE = { label: PORT_STATE_LABELS.rejected, tone: 'error' } as const;

export function PortListItem({ port }: { port: Port }): ReactElement {
  const isRejected = port.state === 'rejected';
  return (
    <NumberListCard
      label={`From ${port.carrier}`}
      badge={isRejected ? REJECTED_BADGE : NUMBER_BADGES.porting}
      title={formatPhoneNumber(port.e164)}
      onPress={() => router.push(`/ports/${port.id}`)}
    >
      {isRejected ? (
        <NumberDetail icon="alert-circle-outline" color="error" label={port.rejectReason} />
      ) : (
        <NumberDetail
          icon="phone-sync-outline"
          label="Status:"
          value={PORT_STATE_LABELS[port.state]}
        />
      )}
      {port.needsPayment && (
        <NumberDetail
          icon="credit-card-outline"
          color={isPortOpen(port) ? 'warning' : 'error'}
          label={isPortOpen(port) ? 'Subscribe before it arrives' : 'Subscribe to take calls'}
        />
      )}
    </NumberListCard>
  );
}
