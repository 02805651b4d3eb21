import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '@/src/services';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { usePermission } from '@/src/shared/hooks/usePermission';
import { Screen } from '@/src/shared/layout/Screen';

import { useImportContacts } from '../hooks/useImportContacts';
import { sortEntries } from '../lib/address-book';
import { ImportPicker } from './ImportPicker';
import { ImportSummary } from './ImportSummary';

const TITLE = 'Import contacts';
const ADD_ACTION = {
  label: 'Add a contact by hand',
  onPress: () => router.replace('/contacts/new'),
};

export function ImportScreen(): ReactElement {
  const { addressBook } = useServices();
  const { status, enablePermission } = usePermission('contacts');
  const contactImport = useImportContacts();
  const query = useQuery({
    queryKey: ['address-book'],
    queryFn: async () => {
      const { entries, isLimited } = await addressBook.readAddressBook();
      return { entries: sortEntries(entries), isLimited };
    },
    enabled: status === 'granted',
    networkMode: 'always',
    // Personal contacts stay in memory only while this screen is open.
    gcTime: 0,
    staleTime: 0,
  });

  async function extendAccess(): Promise<void> {
    await addressBook.extendAccess();
    await query.refetch();
  }

  if (contactImport.outcomes) return <ImportSummary outcomes={contactImport.outcomes} />;
  if (status === 'requestable' || status === 'blocked') {
    const isBlocked = status === 'blocked';
    const instruction = isBlocked
      ? 'Allow it in your phone’s settings.'
      : 'Deskbell needs to read this phone’s contacts.';
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={isBlocked ? 'account-lock-outline' : 'contacts-outline'}
          title={isBlocked ? 'Contacts access is off' : 'Choose who to bring in'}
          message={`${instruction} Only the ones you choose are shared with your team.`}
          action={{ label: isBlocked ? 'Open settings' : 'Continue', onPress: enablePermission }}
          secondaryAction={ADD_ACTION}
        />
      </Screen>
    );
  }
  if (query.data?.entries.length) {
    return (
      <ImportPicker
        title={TITLE}
        addressBook={query.data}
        contactImport={contactImport}
        onExtendAccess={extendAccess}
      />
    );
  }
  return (
    <Screen title={TITLE}>
      <QueryContent query={query} skeleton={<ListSkeleton avatar rowCount={6} />}>
        {({ isLimited }) => (
          <EmptyState
            icon="contacts-outline"
            title={isLimited ? 'No contacts shared with Deskbell' : 'No contacts on this phone'}
            action={isLimited ? { label: 'Choose contacts', onPress: extendAccess } : ADD_ACTION}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
