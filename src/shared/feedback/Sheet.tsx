import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, motion, radius, spacing } from '@/src/theme';

import { DialogOutlet } from './DialogProvider';
import { useSheetStackEntry } from './overlay-stack';
import { ParentSheetContext, useSheetPresence } from './sheet-presence';
import { ToastOutlet } from './ToastProvider';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export interface SheetProps {
  visible: boolean;
  /** Called for the close button, the scrim, a downward drag and Android back. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays above the body, such as a SearchField. */
  header?: ReactNode;
  footer?: ReactNode;
  /** False gives a full-height sheet with an unpadded body, for a child that scrolls itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** Hides while its screen is not focused, so that it never covers an incoming call. */
export function Sheet({ visible, ...props }: SheetProps) {
  const isScreenFocused = useIsScreenFocused();
  const presence = useSheetPresence(visible && isScreenFocused);
  const { isOpen, isMounted } = presence;

  useEffect(() => {
    // Dismisses the screen's keyboard on opening, and the sheet's own on closing.
    if (isMounted) Keyboard.dismiss();
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <ParentSheetContext value={presence}>
      <SheetModal {...props} visible={isOpen} />
    </ParentSheetContext>
  );
}

function SheetModal({
  visible,
  onClose,
  title,
  subtitle,
  header,
  footer,
  scroll = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isTopmost = useSheetStackEntry();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const duration = visible ? motion.slow : motion.normal;
    progress.set(withTiming(visible ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [visible, progress]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onClose();
      dragOffset.set(withTiming(0, { duration: motion.slow }));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.frame}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            style={[
              styles.panel,
              !scroll && styles.fill,
              { marginTop: insets.top + spacing.xxl, paddingBottom: insets.bottom },
              panelStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                  <View style={styles.fill}>
                    <Text role="heading" variant="title" numberOfLines={2}>
                      {title}
                    </Text>
                    {!!subtitle && (
                      <Text variant="detail" color="textSecondary">
                        {subtitle}
                      </Text>
                    )}
                  </View>
                  <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {header && <View style={styles.block}>{header}</View>}
            {scroll ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.block}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {footer && <View style={[styles.block, styles.footer]}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        {visible && isTopmost && (
          <>
            <ToastOutlet />
            <DialogOutlet />
          </>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  block: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
