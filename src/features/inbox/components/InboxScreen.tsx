import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { InboxFilter } from '@/src/api/conversations';
import { NumberFilterHeader } from '@/src/shared/components/NumberFilterHeader';
import { SearchField } from '@/src/shared/forms/SearchField';
import { useDebouncedValue } from '@/src/shared/hooks/useDebouncedValue';
import { useIsNarrowScreen } from '@/src/shared/hooks/useIsNarrowScreen';
import { useNumberFilter } from '@/src/shared/hooks/useNumberFilter';
import { Screen } from '@/src/shared/layout/Screen';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';
import { createStyleHook } from '@/src/theme';

import { useUnreadCount } from '../hooks/useUnreadCount';
import { InboxContent } from './InboxContent';
import { InboxFilterChips } from './InboxFilterChips';
import { SearchResultList } from './SearchResultList';

const SEARCH_DEBOUNCE_MS = 250;
const SEARCH_LABEL = 'Search names, numbers and texts';

export function InboxScreen(): ReactElement {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const [filter, setFilter] = useState<InboxFilter>('open');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const isSearching = searchText.trim() !== '' && query !== '';
  const numberFilter = useNumberFilter();
  const numberId = numberFilter.selectedNumber?.id;
  const hasNoNumbers = numberFilter.numbersQuery.data?.length === 0;
  const unreadCount = useUnreadCount();

  const controls = (
    <>
      <SearchField
        filled
        label={SEARCH_LABEL}
        placeholder={isNarrowScreen ? 'Search messages' : SEARCH_LABEL}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!isSearching && (
        <InboxFilterChips
          value={filter}
          // The count covers every number, so it would contradict a filtered list.
          counts={numberId ? {} : { unread: unreadCount }}
          onChange={setFilter}
        />
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      contentStyle={styles.body}
      header={
        <NumberFilterHeader
          title="Messages"
          pickerTitle="Show messages for"
          numberFilter={numberFilter}
        >
          {!hasNoNumbers && controls}
        </NumberFilterHeader>
      }
      floatingButton={
        !hasNoNumbers &&
        !isSearching && (
          <FloatingButton
            icon="square-edit-outline"
            label="New message"
            onPress={() => router.navigate('/conversations/new')}
          />
        )
      }
    >
      {isSearching ? (
        <SearchResultList params={{ query, numberId }} />
      ) : (
        <InboxContent filter={filter} numberFilter={numberFilter} />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({ body: { backgroundColor: colors.surface } }));
