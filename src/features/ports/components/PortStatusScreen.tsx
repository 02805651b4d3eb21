import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Port } from '@/src/api/ports';
import { NumberCard } from '@/src/features/numbers/components/NumberCard';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { Banner } from '@/src/shared/feedback/Banner';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';
import { FactRow } from '@/src/shared/ui/FactRow';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { usePort } from '../hooks/usePorts';
import { isPortOpen } from '../lib/states';
import { PortNotice } from './PortNotice';
import { PortPaymentFooter } from './PortPaymentFooter';
import { PortTimeline } from './PortTimeline';
import { RemovePortButton } from './RemovePortButton';

export function PortStatusScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const portQuery = usePort(id);
  const port = portQuery.data;
  const { data: numbers = [] } = useNumbers();
  const isActive = numbers.some(
    (number) => number.id === port?.numberId && number.state === 'active',
  );
  return (
    <Screen
      title="Port status"
      onRefresh={portQuery.refetch}
      footer={port && renderFooter(port, isActive)}
    >
      <QueryContent query={portQuery}>
        {(loadedPort) => <PortDetails port={loadedPort} isActive={isActive} />}
      </QueryContent>
    </Screen>
  );
}

function renderFooter(port: Port, isActive: boolean): ReactElement | null {
  if (port.needsPayment) return <PortPaymentFooter portId={port.id} />;
  if (port.state === 'rejected') {
    return (
      <Button label="Edit and resubmit" onPress={() => router.push(`/ports/edit/${port.id}`)} />
    );
  }
  if (!isActive) return null;
  return (
    <Button label="Set up this number" onPress={() => router.push(`/numbers/${port.numberId}`)} />
  );
}

function getHeading(port: Port): string {
  if (isPortOpen(port)) return 'Moving to Deskbell';
  return port.state === 'completed' ? 'Moved to Deskbell' : 'Not moved yet';
}

function PortDetails({ port, isActive }: { port: Port; isActive: boolean }): ReactElement {
  return (
    <>
      <NumberCard heading={getHeading(port)} e164={port.e164} caption={`From ${port.carrier}`} />
      <PortNotice port={port} isActive={isActive} />
      {port.state === 'completed' && port.needsPayment && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="phone-remove-outline" tone="error" />}
            title="Don’t need this number?"
            subtitle="Release it in its settings"
            chevron
            onPress={() => router.push(`/numbers/${port.numberId}`)}
          />
        </ListGroup>
      )}
      <PortTimeline port={port} />
      {port.state !== 'completed' && (
        <>
          <Banner
            tone="primary"
            title="Keep your current service"
            message={`Don’t cancel with ${port.carrier} until the move is complete, or you could lose the number.`}
          />
          <ListGroup>
            <ListRow
              leading={<IconTile icon="phone-plus-outline" />}
              title="Get a temporary number"
              subtitle="Use Deskbell while you wait"
              chevron
              onPress={() => router.push('/numbers/search')}
            />
          </ListGroup>
        </>
      )}
      <ListGroup label="Your request">
        <FactRow label="Account" value={port.accountNumber} />
        <FactRow label="Holder" value={port.holderName} />
        {isPortOpen(port) && (
          <FactRow label="Subscription" value={port.needsPayment ? 'Not paid yet' : 'Paid'} />
        )}
      </ListGroup>
      {port.state === 'rejected' && <RemovePortButton port={port} />}
    </>
  );
}
