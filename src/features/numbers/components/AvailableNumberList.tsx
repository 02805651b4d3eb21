import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { AvailableNumber } from '@/src/api/numbers';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Text } from '@/src/shared/ui/Text';

import { formatPrice } from '../lib/price';

export function AvailableNumberList({ numbers }: { numbers: AvailableNumber[] }): ReactElement {
  const localities = new Set(numbers.map((number) => number.locality));
  const sharedLocality = localities.size === 1 ? [...localities][0] : null;
  const countLabel = `${numbers.length} available`;
  return (
    <ListGroup label={sharedLocality ? `${countLabel} near ${sharedLocality}` : countLabel}>
      {numbers.map(({ e164, locality, ...price }) => (
        <ListRow
          key={e164}
          title={formatPhoneNumber(e164)}
          subtitle={sharedLocality ? 'Calls and texts' : locality}
          trailing={
            <Text weight="bold" tabular>
              {formatPrice(price)}
              <Text variant="detail" color="textSecondary">
                /mo
              </Text>
            </Text>
          }
          chevron
          onPress={() => router.push({ pathname: '/numbers/checkout', params: { e164, locality } })}
        />
      ))}
    </ListGroup>
  );
}
