import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Port } from '@/src/api/ports';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { Screen } from '@/src/shared/layout/Screen';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Badge } from '@/src/shared/ui/Badge';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useOffer } from '../hooks/useOffer';
import { usePorts } from '../hooks/usePorts';
import { PORT_BADGES } from '../lib/states';
import { AddNumberSheet } from './AddNumberSheet';
import { NoNumbersState } from './NoNumbersState';
import { NumberListItem } from './NumberListItem';
import { PaidSlotBanner } from './PaidSlotBanner';

const SKELETON = <ListSkeleton rowCount={3} avatar={false} />;

export function NumbersScreen(): ReactElement {
  const numbersQuery = useNumbers();
  const portsQuery = usePorts();
  const offer = useOffer();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasRows = Boolean(numbersQuery.data?.length || portsQuery.data?.length);

  return (
    <Screen
      title="Numbers"
      onRefresh={() => Promise.all([numbersQuery.refetch(), portsQuery.refetch()])}
      floatingButton={
        hasRows && (
          <FloatingButton icon="plus" label="Add number" onPress={() => setIsSheetVisible(true)} />
        )
      }
    >
      {offer.data?.isPaid && !offer.isFetching && (
        <PaidSlotBanner
          action={{ label: 'Pick a number', onPress: () => router.push('/numbers/search') }}
        />
      )}
      <QueryContent query={numbersQuery} skeleton={SKELETON}>
        {(numbers) => (
          <>
            {numbers.map((number) => (
              <NumberListItem key={number.id} number={number} />
            ))}
            <QueryContent query={portsQuery} skeleton={hasRows ? null : SKELETON}>
              {(ports) => (hasRows ? <PortList ports={ports} /> : <NoNumbersState />)}
            </QueryContent>
          </>
        )}
      </QueryContent>
      <AddNumberSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}

function PortList({ ports }: { ports: Port[] }): ReactElement | null {
  if (ports.length === 0) return null;
  return (
    <ListGroup label="Moving to Deskbell">
      {ports.map((port) => (
        <ListRow
          key={port.id}
          leading={<IconTile icon="phone-sync-outline" />}
          title={formatPhoneNumber(port.e164)}
          titleAccessory={<Badge {...PORT_BADGES[port.state]} />}
          subtitle={`From ${port.carrier}`}
          chevron
          onPress={() => router.push(`/ports/${port.id}`)}
        />
      ))}
    </ListGroup>
  );
}
