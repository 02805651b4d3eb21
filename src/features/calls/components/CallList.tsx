import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Call } from '@/src/api/types';
import { InfiniteList } from '@/src/shared/components/InfiniteList';
import { useNow } from '@/src/shared/hooks/useNow';
import { ListGroupItem } from '@/src/shared/ui/ListGroup';
import { SectionLabel } from '@/src/shared/ui/Section';
import { sizes, spacing } from '@/src/theme';

import { buildCallLogItems, type CallLogItem } from '../lib/call-log';
import { CallRow } from './CallRow';

function renderItem({ item }: { item: CallLogItem }): ReactElement {
  if (item.type === 'day') return <SectionLabel style={styles.day}>{item.label}</SectionLabel>;
  return (
    <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <CallRow call={item.call} />
    </ListGroupItem>
  );
}

export function CallList({ query }: { query: UseInfiniteQueryResult<Call[]> }): ReactElement {
  const now = useNow();
  return (
    <InfiniteList
      query={query}
      nextPageName="older calls"
      data={buildCallLogItems(query.data ?? [], now)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.floatingButtonClearance },
  day: { paddingTop: spacing.lg },
});
