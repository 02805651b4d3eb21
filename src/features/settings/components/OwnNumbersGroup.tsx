import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryContent } from '@/src/shared/components/QueryContent';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { useCopyPhoneNumber } from '@/src/shared/hooks/useCopyPhoneNumber';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { useIsOwner } from '@/src/shared/hooks/useSession';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Icon } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

export function OwnNumbersGroup(): ReactElement {
  const isOwner = useIsOwner();
  const numbersQuery = useNumbers();
  const copyPhoneNumber = useCopyPhoneNumber();

  return (
    <QueryContent query={numbersQuery} skeleton={<ListSkeleton rowCount={1} />}>
      {(numbers) => (
        <ListGroup label="Your numbers">
          {numbers.map(({ id, label, e164 }) => (
            <ListRow
              key={id}
              aria-label={`Copy ${label}, ${formatPhoneNumber(e164)}`}
              leading={<IconTile icon="phone-outline" />}
              title={label}
              subtitle={formatPhoneNumber(e164)}
              trailing={<Icon name="content-copy" size={20} color="textSecondary" />}
              onPress={() => copyPhoneNumber(e164)}
            />
          ))}
          {numbers.length === 0 && (
            <ListRow
              leading={<IconTile icon="phone-off-outline" tone="neutral" />}
              title="No numbers yet"
              subtitle={
                isOwner
                  ? 'Add one so you can call and text.'
                  : 'Ask the owner to assign you one so you can make calls.'
              }
              chevron={isOwner}
              onPress={isOwner ? () => router.push('/numbers') : undefined}
            />
          )}
        </ListGroup>
      )}
    </QueryContent>
  );
}
