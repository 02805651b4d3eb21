import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroupItem } from '@/src/shared/ui/ListGroup';
import { SectionLabel } from '@/src/shared/ui/Section';
import { sizes, spacing } from '@/src/theme';

import { InfiniteList } from './InfiniteList';

type Item<Row> =
  | { type: 'label'; key: string; label: string }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

interface SectionedListProps<Row> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  rows: Row[];
  /** Adjacent rows with the same label share a card. */
  getSectionLabel: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** The paged query behind `rows`. It adds pull to refresh and loads the next page. */
  query?: UseInfiniteQueryResult<unknown>;
  /** Names a further page's rows, such as "older calls". */
  nextPageName?: string;
}

function buildItems<Row extends { id: string }>(rows: Row[], labels: string[]): Item<Row>[] {
  return rows.flatMap((row, index): Item<Row>[] => {
    const label = labels[index] ?? '';
    const isFirst = label !== labels[index - 1];
    const isLast = label !== labels[index + 1];
    const item = { type: 'row', key: row.id, row, isFirst, isLast } as const;
    return isFirst ? [{ type: 'label', key: label, label }, item] : [item];
  });
}

export function SectionedList<Row extends { id: string }>({
  rows,
  getSectionLabel,
  renderRow,
  query,
  nextPageName = 'more',
  ...listProps
}: SectionedListProps<Row>): ReactElement {
  function renderItem({ item }: { item: Item<Row> }): ReactElement {
    if (item.type === 'label')
      return <SectionLabel style={styles.label}>{item.label}</SectionLabel>;
    return (
      <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        {renderRow(item.row)}
      </ListGroupItem>
    );
  }

  const flashListProps: FlashListProps<Item<Row>> = {
    ...listProps,
    data: buildItems(rows, rows.map(getSectionLabel)),
    renderItem,
    keyExtractor: (item) => item.key,
    getItemType: (item) => item.type,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
  };
  if (query) return <InfiniteList {...flashListProps} query={query} nextPageName={nextPageName} />;
  return <FlashList {...flashListProps} maintainVisibleContentPosition={{ disabled: true }} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.floatingButtonClearance },
  label: { paddingTop: spacing.lg },
});
