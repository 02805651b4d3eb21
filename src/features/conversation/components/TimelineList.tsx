import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { sizes, spacing, useColors } from '@/src/theme';

import type { TimelineQuery } from '../hooks/useTimeline';
import type { TimelineActions } from '../lib/timeline-actions';
import type { TimelineRow } from '../lib/timeline-rows';
import { InlineAction } from './InlineAction';
import { JumpToLatestButton } from './JumpToLatestButton';
import { TimelineItem } from './TimelineItem';

/** Within this fraction of the list's height from its end, the list follows new entries. */
const FOLLOW_THRESHOLD = 0.2;
/** The rows shown above an anchor entry, as its context. */
const ANCHOR_CONTEXT_ROW_COUNT = 2;

export interface TimelineListRef {
  scrollToEnd: () => void;
}

interface TimelineListProps {
  rows: TimelineRow[];
  query: TimelineQuery;
  anchorEntryId: string | undefined;
  /** The conversation's `inboundCount`, whose growth is counted while the list is scrolled up. */
  inboundCount: number;
  actions: TimelineActions;
  /** Follows the conversation's newest entry. */
  footer: ReactNode;
  onJumpToLatest: () => void;
  ref: Ref<TimelineListRef>;
}

export function TimelineList({
  rows,
  query,
  anchorEntryId,
  inboundCount,
  actions,
  footer,
  onJumpToLatest,
  ref,
}: TimelineListProps): ReactElement {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const hasScrolledToLatest = useRef(false);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [seenInboundCount, setSeenInboundCount] = useState(inboundCount);
  const [initialScrollIndex] = useState(() => {
    const anchorIndex = rows.findIndex(({ key }) => key === anchorEntryId);
    return anchorIndex < 0 ? undefined : Math.max(0, anchorIndex - ANCHOR_CONTEXT_ROW_COUNT);
  });
  const { hasNextPage: hasOlderEntries, hasPreviousPage: hasNewerEntries } = query;
  const isAtLatest = !isScrolledUp && !hasNewerEntries;
  if (isAtLatest && seenInboundCount !== inboundCount) setSeenInboundCount(inboundCount);

  useImperativeHandle(ref, () => ({
    scrollToEnd: () => listRef.current?.scrollToEnd({ animated: !isScrolledUp }),
  }));

  // Without `cancelRefetch: false`, a repeated call restarts the request.
  const loadOlderEntries = (): unknown => query.fetchNextPage({ cancelRefetch: false });
  const loadNewerEntries = (): unknown => query.fetchPreviousPage({ cancelRefetch: false });

  function trackScrollPosition({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    hasScrolledToLatest.current = distanceToEnd < 1 && !hasNewerEntries;
    setIsScrolledUp(distanceToEnd > layoutMeasurement.height * FOLLOW_THRESHOLD);
  }

  /** The keyboard and a growing composer resize the list frame by frame, and the footer can grow. */
  function keepEndVisible(): void {
    if (isAtLatest && initialScrollIndex === undefined) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  /** After a fast scroll to the end, the last rows can measure taller than their estimates. */
  function followContentSize(): void {
    if (hasScrolledToLatest.current && initialScrollIndex === undefined) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: true });
    }
  }

  return (
    <View style={styles.container} onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        testID="timeline"
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <TimelineItem row={item} isHighlighted={item.key === anchorEntryId} actions={actions} />
        )}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewerEntries ? undefined : FOLLOW_THRESHOLD,
        }}
        onStartReached={hasOlderEntries ? loadOlderEntries : undefined}
        onStartReachedThreshold={1}
        onEndReached={hasNewerEntries ? loadNewerEntries : undefined}
        onScroll={trackScrollPosition}
        onContentSizeChange={followContentSize}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <PageLoader
            label={hasOlderEntries ? 'Load earlier messages' : null}
            isLoading={query.isFetching}
            onPress={loadOlderEntries}
          />
        }
        ListFooterComponent={
          hasNewerEntries ? (
            <PageLoader
              label="Load later messages"
              isLoading={query.isFetching}
              onPress={loadNewerEntries}
            />
          ) : (
            <View onLayout={keepEndVisible}>{footer}</View>
          )
        }
        contentContainerStyle={[styles.content, rows.length === 0 && styles.footerOnly]}
      />
      {!isAtLatest && (
        <JumpToLatestButton newCount={inboundCount - seenInboundCount} onPress={onJumpToLatest} />
      )}
    </View>
  );
}

interface PageLoaderProps {
  /** Null when there is no page to load. The height stays the same, so the rows do not move. */
  label: string | null;
  isLoading: boolean;
  onPress: () => void;
}

function PageLoader({ label, isLoading, onPress }: PageLoaderProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.pageLoader}>
      {label && isLoading && <ActivityIndicator aria-label="Loading" color={colors.primary} />}
      {label && !isLoading && <InlineAction label={label} onPress={onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.xs },
  // `startRenderingFromBottom` aligns nothing in a list without rows.
  footerOnly: { flexGrow: 1, justifyContent: 'flex-end' },
  pageLoader: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
