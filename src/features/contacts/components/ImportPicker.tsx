import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/src/api/errors';
import type { AddressBook, AddressBookEntry } from '@/src/services';
import { SectionedList } from '@/src/shared/components/SectionedList';
import { Banner } from '@/src/shared/feedback/Banner';
import { ChoiceRow } from '@/src/shared/forms/ChoiceRow';
import { FieldError } from '@/src/shared/forms/Field';
import { Screen } from '@/src/shared/layout/Screen';
import { normalizePhoneNumber } from '@/src/shared/lib/phone-number';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import type { ContactImport } from '../hooks/useImportContacts';
import {
  filterEntries,
  getEntryName,
  getEntrySection,
  UNNAMED_ENTRY_TITLE,
} from '../lib/address-book';
import { formatContactCount, summarizeContact } from '../lib/contact-text';
import { ContactSearchHeader } from './ContactSearchHeader';
import { NoMatchesState } from './NoMatchesState';

interface ImportPickerProps {
  title: string;
  addressBook: AddressBook;
  contactImport: ContactImport;
  onExtendAccess: () => void;
}

function summarizeEntry({ name, company, phones }: AddressBookEntry): string {
  if (phones.length === 0) return 'No phone number';
  return summarizeContact({
    // Without a name, the company is the row's title.
    company: name && company,
    phones: [...new Set(phones.map((phone) => normalizePhoneNumber(phone) ?? phone))],
  });
}

export function ImportPicker({
  title,
  addressBook: { entries, isLimited },
  contactImport: { error, isPending, startImport },
  onExtendAccess,
}: ImportPickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const visibleEntries = filterEntries(entries, searchText);
  const selectedEntries = entries.filter(({ id }) => selectedIds.has(id));
  const areAllSelected = visibleEntries.every(({ id }) => selectedIds.has(id));

  function setSelected(changedEntries: AddressBookEntry[], isSelected: boolean): void {
    const ids = new Set(selectedIds);
    for (const { id } of changedEntries) {
      if (isSelected) ids.add(id);
      else ids.delete(id);
    }
    setSelectedIds(ids);
  }

  const renderRow = (entry: AddressBookEntry): ReactElement => (
    <ChoiceRow
      role="checkbox"
      leading={<Avatar name={getEntryName(entry)} />}
      title={getEntryName(entry) || UNNAMED_ENTRY_TITLE}
      subtitle={summarizeEntry(entry)}
      numberOfLines={1}
      checked={selectedIds.has(entry.id)}
      onPress={() => setSelected([entry], !selectedIds.has(entry.id))}
    />
  );
  const listHeader = (
    <View style={styles.listHeader}>
      {isLimited && (
        <Banner
          icon="account-lock-outline"
          message="Deskbell sees only the contacts you allowed."
          action={{ label: 'Allow more', onPress: onExtendAccess }}
        />
      )}
      {visibleEntries.length > 0 && (
        <View style={styles.selection}>
          <Text variant="detail" color="textSecondary" style={styles.notice}>
            Your team sees the ones you choose.
          </Text>
          <Button
            variant="text"
            size="small"
            label={areAllSelected ? 'Deselect all' : 'Select all'}
            onPress={() => setSelected(visibleEntries, !areAllSelected)}
          />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      scroll={false}
      header={<ContactSearchHeader title={title} value={searchText} onChangeText={setSearchText} />}
      footer={
        <>
          <FieldError message={error ? getErrorMessage(error) : undefined} />
          <Button
            label={
              selectedEntries.length > 0
                ? `Import ${formatContactCount(selectedEntries.length)}`
                : 'Choose contacts to import'
            }
            disabled={selectedEntries.length === 0}
            loading={isPending}
            onPress={() => startImport(selectedEntries)}
          />
        </>
      }
    >
      <SectionedList
        rows={visibleEntries}
        getSectionLabel={getEntrySection}
        renderRow={renderRow}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<NoMatchesState />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.xs, paddingTop: spacing.sm },
  selection: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  notice: { flex: 1, paddingStart: spacing.xs },
});
