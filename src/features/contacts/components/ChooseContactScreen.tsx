import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/src/shared/layout/Screen';

import { useContactSearch } from '../hooks/useContactSearch';
import { ContactResults } from './ContactResults';
import { ContactSearchHeader } from './ContactSearchHeader';
import { NoMatchesState } from './NoMatchesState';

/** Chooses the contact to which the number `phone` is added. */
export function ChooseContactScreen(): ReactElement {
  const { phone } = useLocalSearchParams<{ phone: string }>();
  const [searchText, setSearchText] = useState('');
  const query = useContactSearch(searchText);

  return (
    <Screen
      scroll={false}
      header={
        <ContactSearchHeader
          title="Add to a contact"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <ContactResults
        query={query}
        emptyState={<NoMatchesState />}
        onSelect={({ id }) =>
          router.replace({ pathname: '/contacts/[id]/edit', params: { id, phone } })
        }
      />
    </Screen>
  );
}
