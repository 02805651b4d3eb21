import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PortListItem } from '@/src/features/ports/components/PortListItem';
import { usePorts } from '@/src/features/ports/hooks/usePorts';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { Screen } from '@/src/shared/layout/Screen';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';

import { useOffer } from '../hooks/useOffer';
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
  const numbers = numbersQuery.data ?? [];
  // A porting number is listed as its port.
  const settledNumbers = numbers.filter(({ state }) => state !== 'porting');
  const unfinishedPorts = (portsQuery.data ?? []).filter(
    (port) =>
      port.state !== 'completed' ||
      numbers.some(({ id, state }) => id === port.numberId && state === 'porting'),
  );
  const hasRows = settledNumbers.length + unfinishedPorts.length > 0;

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
        {() => (
          <>
            {settledNumbers.map((number) => (
              <NumberListItem key={number.id} number={number} />
            ))}
            <QueryContent query={portsQuery} skeleton={hasRows ? null : SKELETON}>
              {() =>
                hasRows ? (
                  unfinishedPorts.map((port) => <PortListItem key={port.id} port={port} />)
                ) : (
                  <NoNumbersState />
                )
              }
            </QueryContent>
          </>
        )}
      </QueryContent>
      <AddNumberSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}
