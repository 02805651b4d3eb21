import { useState, type ReactElement } from 'react';

import { ApiError, getErrorCode } from '@/src/api/errors';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { SearchField } from '@/src/shared/forms/SearchField';
import { Screen } from '@/src/shared/layout/Screen';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useNumberSearch } from '../hooks/useNumberSearch';
import { useOffer } from '../hooks/useOffer';
import { AvailableNumberList } from './AvailableNumberList';
import { PaidSlotBanner } from './PaidSlotBanner';
import { SlotLimitState } from './SlotLimitState';

const SUGGESTED_AREAS = [
  { areaCode: '212', locality: 'New York, NY' },
  { areaCode: '213', locality: 'Los Angeles, CA' },
  { areaCode: '312', locality: 'Chicago, IL' },
  { areaCode: '415', locality: 'San Francisco, CA' },
  { areaCode: '512', locality: 'Austin, TX' },
  { areaCode: '305', locality: 'Miami, FL' },
];

export function NumberSearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const search = useNumberSearch(text);
  const offer = useOffer();
  const inputError =
    search?.error instanceof ApiError && search.error.status === 400 ? search.error : null;

  if (getErrorCode(offer.error) === 'slot_limit') {
    return (
      <Screen title="Choose a number">
        <SlotLimitState error={offer.error} />
      </Screen>
    );
  }
  return (
    <Screen title="Choose a number">
      <SearchField
        label="Area code or city"
        value={text}
        onChangeText={setText}
        error={inputError?.message}
      />
      {offer.data?.isPaid && <PaidSlotBanner />}
      {search && !inputError ? (
        <QueryContent query={search} skeleton={<ListSkeleton rowCount={8} avatar={false} />}>
          {(numbers) =>
            numbers.length > 0 ? (
              <AvailableNumberList numbers={numbers} />
            ) : (
              <EmptyState
                icon="map-search-outline"
                title={`No numbers for “${text.trim()}”`}
                message="Try a nearby city or another area code."
                secondaryAction={{ label: 'See popular areas', onPress: () => setText('') }}
              />
            )
          }
        </QueryContent>
      ) : (
        <ListGroup
          label="Popular area codes"
          hint="Customers are more likely to answer a number from their own area."
        >
          {SUGGESTED_AREAS.map(({ areaCode, locality }) => (
            <ListRow
              key={areaCode}
              leading={<IconTile icon="map-marker-outline" />}
              title={locality}
              value={areaCode}
              chevron
              onPress={() => setText(areaCode)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
