import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/src/shared/layout/StackHeader';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useContactSearch } from '../hooks/useContactSearch';
import { ContactForm } from './ContactForm';

/** With `phone`, saving returns to the call or conversation that the number came from. */
export function NewContactScreen(): ReactElement {
  const { phone } = useLocalSearchParams<{ phone?: string }>();
  const hasContacts = Boolean(useContactSearch('').data?.length);

  return (
    <ContactForm
      addedPhone={phone}
      onSaved={({ id }) => (phone ? navigateBack() : router.replace(`/contacts/${id}`))}
    >
      {!!phone && hasContacts && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="account-search-outline" />}
            title="Add to an existing contact"
            chevron
            onPress={() => router.replace({ pathname: '/contacts/choose', params: { phone } })}
          />
        </ListGroup>
      )}
    </ContactForm>
  );
}
