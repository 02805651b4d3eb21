import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useContactSearch } from '@/src/features/contacts/hooks/useContactSearch';
import { InfiniteList } from '@/src/shared/components/InfiniteList';
import { getLoadFailure } from '@/src/shared/components/QueryContent';
import { RemotePartyAvatar } from '@/src/shared/components/RemotePartyAvatar';
import { Banner } from '@/src/shared/feedback/Banner';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { ListGroupItem } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

interface RecipientListProps {
  searchText: string;
  /** Scrolls with the rows, which leaves them room above the keyboard on a small phone. */
  header: ReactElement;
  /** Shown when no contact matches. */
  emptyMessage: string | null;
  onSelect: (phoneNumber: string) => void;
}

/** Lists one row for each number of each contact that matches `searchText`. */
export function RecipientList({
  searchText,
  header,
  emptyMessage,
  onSelect,
}: RecipientListProps): ReactElement {
  const contactsQuery = useContactSearch(searchText);
  const recipients = (contactsQuery.data ?? []).flatMap((contact) =>
    contact.phones.map((remote) => ({ contact, remote })),
  );

  function renderPlaceholder(): ReactElement | null {
    if (contactsQuery.data) {
      return emptyMessage === null ? null : (
        <Text color="textSecondary" align="center" style={styles.emptyMessage}>
          {emptyMessage}
        </Text>
      );
    }
    const failure = getLoadFailure(contactsQuery);
    if (!failure) return <ListSkeleton avatar rowCount={4} />;
    return (
      <Banner
        tone="error"
        title="We couldn’t load your contacts"
        message={failure.message}
        action={{ label: 'Retry', onPress: () => void contactsQuery.refetch() }}
      />
    );
  }

  return (
    <InfiniteList
      query={contactsQuery}
      nextPageName="more contacts"
      data={recipients}
      keyExtractor={({ remote }) => remote}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => {
        const { name, company } = item.contact;
        const detail = [formatPhoneNumber(item.remote), company].filter(Boolean).join(' · ');
        return (
          <ListGroupItem isFirst={index === 0} isLast={index === recipients.length - 1}>
            <ListRow
              aria-label={`${name}, ${detail}`}
              leading={<RemotePartyAvatar source={item} />}
              title={name}
              subtitle={detail}
              numberOfLines={1}
              onPress={() => onSelect(item.remote)}
            />
          </ListGroupItem>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  emptyMessage: { padding: spacing.lg },
});
