import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Contact } from '@/src/api/contacts';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { SectionedList } from '@/src/shared/components/SectionedList';
import { SnapshotNotice } from '@/src/shared/components/SnapshotNotice';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import type { OfflineListQuery } from '@/src/shared/hooks/useOfflineFallback';
import { Avatar } from '@/src/shared/ui/Avatar';
import { ListRow } from '@/src/shared/ui/ListRow';
import { spacing } from '@/src/theme';

import { formatContactCount, summarizeContact } from '../lib/contact-text';

interface ContactResultsProps {
  query: OfflineListQuery<Contact>;
  emptyState: ReactNode;
  onSelect: (contact: Contact) => void;
}

/** The body of a Screen that does not scroll. */
export function ContactResults({ query, emptyState, onSelect }: ContactResultsProps): ReactElement {
  const renderRow = (contact: Contact): ReactElement => (
    <ListRow
      leading={<Avatar id={contact.id} name={contact.name} />}
      title={contact.name}
      subtitle={summarizeContact(contact)}
      numberOfLines={1}
      onPress={() => onSelect(contact)}
    />
  );
  // Offline, the previous result would pass for the result of a search that cannot run.
  const contacts = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const notice = query.partialRowCount ? (
    <SnapshotNotice scope={`the first ${formatContactCount(query.partialRowCount)}`} />
  ) : null;
  if (contacts?.length) {
    return (
      <SectionedList
        rows={contacts}
        query={query}
        ListHeaderComponent={notice}
        getSectionLabel={(contact) => contact.section}
        renderRow={renderRow}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      {notice}
      <QueryContent
        query={{ ...query, data: contacts }}
        skeleton={<ListSkeleton avatar rowCount={6} />}
      >
        {() => emptyState}
      </QueryContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
});
