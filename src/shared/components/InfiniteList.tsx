import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RETAINED_ROW_COUNT } from '@/src/api/page-limits';
import { useDelayedAction } from '@/src/shared/hooks/useDelayedAction';
import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';
import { useRefreshControl } from '@/src/shared/hooks/useRefreshControl';
import { Button } from '@/src/shared/ui/Button';
import { sizes, spacing, useColors } from '@/src/theme';

/** Within this distance of the top, a new row scrolls into view. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: sizes.row };
/** FlashList throws if its data loses a row whose layout event is still pending. */
export const PAGE_DROP_DELAY_MS = 500;

export interface InfiniteListProps<Item> extends FlashListProps<Item> {
  query: UseInfiniteQueryResult<unknown> & { dropDistantPages?: () => void };
  /** Names a further page's rows, such as "older calls". */
  nextPageName: string;
}

/** A FlashList that loads the next page of `query` near its end, and refetches on a pull. */
export function InfiniteList<Item>({
  query,
  nextPageName,
  ...listProps
}: InfiniteListProps<Item>): ReactElement {
  const colors = useColors();
  const refreshControl = useRefreshControl(query.refetch);
  // A covered list can measure zero, which puts it at both of its ends whatever it has loaded.
  const isFocused = useIsScreenFocused();
  const hasDistantRows = (listProps.data?.length ?? 0) > RETAINED_ROW_COUNT;
  const schedulePageDrop = useDelayedAction(query.dropDistantPages, {
    delayMs: PAGE_DROP_DELAY_MS,
    isEnabled: isFocused,
  });

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onStartReached={isFocused && hasDistantRows ? schedulePageDrop : undefined}
      onEndReached={isFocused ? loadNextPage : undefined}
      onEndReachedThreshold={1}
      ListFooterComponent={
        query.hasNextPage ? (
          <View style={styles.footer}>
            {query.isFetching ? (
              <ActivityIndicator aria-label={`Loading ${nextPageName}`} color={colors.primary} />
            ) : (
              <Button variant="text" label={`Load ${nextPageName}`} onPress={loadNextPage} />
            )}
          </View>
        ) : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: sizes.row, justifyContent: 'center', marginTop: spacing.sm },
});
