import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '@/src/api/contacts';
import { getDetailOrSavedRow, useContactSnapshot } from '@/src/data/snapshots';
import { MemoSection } from '@/src/features/memos/components/MemoSection';
import { getContactSubject } from '@/src/features/memos/lib/memo-subject';
import { ContactSpamSection } from '@/src/features/spam/components/ContactSpamSection';
import { EditorPlaceholder } from '@/src/shared/components/EditorPlaceholder';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { SectionedList } from '@/src/shared/components/SectionedList';
import { useNow } from '@/src/shared/hooks/useNow';
import { Screen } from '@/src/shared/layout/Screen';
import { formatDay } from '@/src/shared/lib/date-time';
import { isLongName } from '@/src/shared/lib/names';
import { Avatar } from '@/src/shared/ui/Avatar';
import { IconButton } from '@/src/shared/ui/IconButton';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Section } from '@/src/shared/ui/Section';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { useContact } from '../hooks/useContact';
import { useContactHistory } from '../hooks/useContactHistory';
import { ContactPhones } from './ContactPhones';
import { HistoryRow } from './HistoryRow';

const AVATAR_SIZE = 88;
const DELETED_STATE = { icon: 'account-off-outline', title: 'This contact was deleted' } as const;

export function ContactDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const contactQuery = useContact(id);
  const historyQuery = useContactHistory(id);
  const now = useNow();
  const savedContact = useContactSnapshot((snapshot) =>
    snapshot.rows?.find((row) => row.id === id),
  );
  const contact = getDetailOrSavedRow(contactQuery, savedContact);
  if (!contact) {
    return <EditorPlaceholder title="Contact" query={contactQuery} notFound={DELETED_STATE} />;
  }

  return (
    <Screen
      title="Contact"
      scroll={false}
      headerRight={
        <IconButton
          icon="pencil-outline"
          label="Edit contact"
          variant="outlined"
          onPress={() => router.navigate(`/contacts/${id}/edit`)}
        />
      }
    >
      <SectionedList
        rows={historyQuery.data ?? []}
        query={historyQuery}
        getSectionLabel={(item) => formatDay(item.occurredAt, now)}
        renderRow={(item) => <HistoryRow item={item} />}
        ListHeaderComponent={<ContactHeading contact={contact} />}
        ListEmptyComponent={
          <View style={styles.emptyHistory}>
            <Section label="History">
              <QueryContent query={historyQuery}>{() => <EmptyHistory />}</QueryContent>
            </Section>
          </View>
        }
      />
    </Screen>
  );
}

function ContactHeading({ contact }: { contact: Contact }): ReactElement {
  return (
    <>
      <View style={styles.heading}>
        <Avatar id={contact.id} name={contact.name} size={AVATAR_SIZE} />
        <Text
          role="heading"
          variant={isLongName(contact.name) ? 'heading' : 'title'}
          align="center"
          style={styles.name}
        >
          {contact.name}
        </Text>
        {!!contact.company && (
          <Text color="textSecondary" align="center" style={styles.company}>
            {contact.company}
          </Text>
        )}
      </View>
      <ContactPhones phones={contact.phones} />
      <ContactSpamSection contact={contact} />
      <View style={styles.memos}>
        <MemoSection subject={getContactSubject(contact)} />
      </View>
    </>
  );
}

function EmptyHistory(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="history" tone="neutral" />}
        title="No calls or texts yet"
        subtitle="Call or text to start this history."
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.xl },
  name: { alignSelf: 'stretch', marginTop: spacing.md },
  company: { alignSelf: 'stretch' },
  memos: { paddingTop: spacing.md },
  emptyHistory: { paddingTop: spacing.md },
});
