import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { playTapHaptic } from '@/src/shared/lib/haptics';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, maxFontScale, spacing } from '@/src/theme';

const SWIPE_THRESHOLD = 96;

interface SwipeableRowProps {
  /** Changes when the list recycles this row for another item. */
  itemKey: string;
  label: string;
  icon: IconName;
  tone: 'success' | 'primary';
  onSwipe: () => void;
  /** Ignore presses while `isSwiping`, or the release of a drag counts as one. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Calls `onSwipe` when the row is released more than `SWIPE_THRESHOLD` to the left. */
export function SwipeableRow({
  itemKey,
  label,
  icon,
  tone,
  onSwipe,
  children,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const draggedItemKeyRef = useRef<string | null>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [itemKey]);

  // A recycled row must inherit neither the offset nor the drag of its previous item.
  useLayoutEffect(() => {
    if (draggedItemKeyRef.current === null) return;
    draggedItemKeyRef.current = null;
    swipeableRef.current?.reset();
  }, [itemKey]);

  function completeSwipe(): void {
    swipeableRef.current?.close();
    if (draggedItemKeyRef.current !== itemKey) return;
    playTapHaptic();
    onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => {
        draggedItemKeyRef.current = itemKey;
        setIsSwiping(true);
      }}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={completeSwipe}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, styles[tone]]}>
          <View style={styles.actionLabel}>
            <Icon name={icon} size={24} color="onPrimary" />
            <Text
              variant="caption"
              weight="bold"
              color="onPrimary"
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {label}
            </Text>
          </View>
        </View>
      )}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { backgroundColor: colors.surface },
  action: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { width: SWIPE_THRESHOLD, alignItems: 'center', gap: spacing.xxs },
  success: { backgroundColor: colors.success },
  primary: { backgroundColor: colors.primary },
}));
