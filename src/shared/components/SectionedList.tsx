import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroupItem } from '@/src/shared/ui/ListGroup';
import { SectionLabel } from '@/src/shared/ui/Section';
import { sizes, spacing } from '@/src/theme';

import { InfiniteList, type InfiniteListProps } from './InfiniteList';

interface SectionedListProps<Row> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'refreshControl'
> {
  rows: Row[];
  /** Adjacent rows with the same label share a card. */
  getSectionLabel: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** The paged query behind `rows`. It adds pull to refresh and loads the next page. */
  query?: InfiniteListProps<Row>['query'];
  /** Names a further page's rows, such as "older calls". */
  nextPageName?: string;
}

export function SectionedList<Row extends { id: string }>({
  rows,
  getSectionLabel,
  renderRow,
  query,
  nextPageName = 'more',
  ...listProps
}: SectionedListProps<Row>): ReactElement {
  // Only mounted rows are labelled, so an update costs the same however many rows are loaded.
  function renderItem({ item, index }: ListRenderItemInfo<Row>): ReactElement {
    const label = getSectionLabel(item);
    const isInSection = (row: Row | undefined): boolean => !!row && getSectionLabel(row) === label;
    const isFirst = !isInSection(rows[index - 1]);
    return (
      <>
        {isFirst && <SectionLabel style={styles.label}>{label}</SectionLabel>}
        <ListGroupItem isFirst={isFirst} isLast={!isInSection(rows[index + 1])}>
          {renderRow(item)}
        </ListGroupItem>
      </>
    );
  }

  const flashListProps: FlashListProps<Row> = {
    ...listProps,
    data: rows,
    renderItem,
    keyExtractor: (row) => row.id,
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
