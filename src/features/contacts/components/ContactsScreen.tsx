import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { SearchField } from '@/src/shared/forms/SearchField';
import { Screen } from '@/src/shared/layout/Screen';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';
import { IconButton } from '@/src/shared/ui/IconButton';
import { spacing } from '@/src/theme';

import { useContactSearch } from '../hooks/useContactSearch';
import { ContactResults } from './ContactResults';
import { NoMatchesState } from './NoMatchesState';

const ADD_ACTION = { label: 'Add a contact', onPress: () => router.navigate('/contacts/new') };
const IMPORT_ACTION = {
  label: 'Import from this phone',
  onPress: () => router.navigate('/contacts/import'),
};

export function ContactsScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useContactSearch(searchText);
  const hasNoContacts = query.data?.length === 0 && !query.isPlaceholderData && searchText === '';

  const header = (
    <TabScreenHeader title="Contacts" subtitle="Shared with your team">
      {!hasNoContacts && (
        <View style={styles.toolbar}>
          <SearchField
            filled
            label="Search contacts"
            value={searchText}
            onChangeText={setSearchText}
            containerStyle={styles.search}
          />
          <IconButton
            {...IMPORT_ACTION}
            icon="tray-arrow-down"
            variant="outlined"
            color="primary"
          />
        </View>
      )}
    </TabScreenHeader>
  );
  const emptyState = hasNoContacts ? (
    <EmptyState
      icon="account-box-outline"
      badgeIcon="plus"
      title="No contacts yet"
      message="Save a customer once, and your whole team sees their name on every call and text."
      action={ADD_ACTION}
      secondaryAction={IMPORT_ACTION}
    />
  ) : (
    <NoMatchesState />
  );

  return (
    <Screen
      header={header}
      scroll={false}
      floatingButton={
        !hasNoContacts && <FloatingButton {...ADD_ACTION} icon="account-plus-outline" />
      }
    >
      <ContactResults
        query={query}
        emptyState={emptyState}
        onSelect={({ id }) => router.navigate(`/contacts/${id}`)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
