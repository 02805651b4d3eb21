import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Call } from '@/src/api/types';
import { useNow } from '@/src/shared/hooks/useNow';
import { useRefreshControl } from '@/src/shared/hooks/useRefreshControl';
import { Button } from '@/src/shared/ui/Button';
import { ListGroupItem } from '@/src/shared/ui/ListGroup';
import { SectionLabel } from '@/src/shared/ui/Section';
import { sizes, spacing, useColors } from '@/src/theme';

import { buildCallLogItems, type CallLogItem } from '../lib/call-log';
import { CallRow } from './CallRow';

/** Within this distance of the top, a new call scrolls into view. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: sizes.row };

function renderItem({ item }: { item: CallLogItem }): ReactElement {
  if (item.type === 'day') return <SectionLabel style={styles.day}>{item.label}</SectionLabel>;
  return (
    <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <CallRow call={item.call} />
    </ListGroupItem>
  );
}

export function CallList({ query }: { query: UseInfiniteQueryResult<Call[]> }): ReactElement {
  const colors = useColors();
  const now = useNow();
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={buildCallLogItems(query.data ?? [], now)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        query.hasNextPage ? (
          <View style={styles.footer}>
            {query.isFetching ? (
              <ActivityIndicator aria-label="Loading older calls" color={colors.primary} />
            ) : (
              <Button variant="text" label="Load older calls" onPress={loadNextPage} />
            )}
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.floatingButtonClearance },
  day: { paddingTop: spacing.lg },
  footer: { minHeight: sizes.row, justifyContent: 'center', marginTop: spacing.sm },
});
