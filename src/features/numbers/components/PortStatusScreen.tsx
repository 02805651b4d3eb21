import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryContent } from '@/src/shared/components/QueryContent';
import { Banner } from '@/src/shared/feedback/Banner';
import { Screen } from '@/src/shared/layout/Screen';
import { FactRow } from '@/src/shared/ui/FactRow';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { usePort } from '../hooks/usePorts';
import { NumberCard } from './NumberCard';
import { PortTimeline } from './PortTimeline';

export function PortStatusScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const portQuery = usePort(id);
  return (
    <Screen title="Port status" onRefresh={portQuery.refetch}>
      <QueryContent query={portQuery}>
        {(port) => (
          <>
            <NumberCard
              heading="Moving to Deskbell"
              e164={port.e164}
              caption={`From ${port.carrier}`}
            />
            {port.state === 'rejected' ? (
              <Banner
                tone="error"
                title="Your request was rejected"
                message={port.rejectReason}
                action={{
                  label: 'Start a new request',
                  onPress: () => router.replace('/ports/new'),
                }}
              />
            ) : (
              <PortTimeline port={port} />
            )}
            <Banner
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
            <ListGroup label="Your request">
              <FactRow label="Account" value={port.accountNumber} />
              <FactRow label="Holder" value={port.holderName} />
            </ListGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
