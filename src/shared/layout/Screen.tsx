import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastsAtBottom } from '@/src/shared/feedback/toast-position';
import { useRefreshControl } from '@/src/shared/hooks/useRefreshControl';
import { createStyleHook, sizes, spacing } from '@/src/theme';

import { StackHeader, type StackHeaderProps } from './StackHeader';

/** Keeps a focused field's hint or error visible above the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 56;

export interface ScreenProps extends StackHeaderProps {
  /** Replaces the stack header, such as a TabHeader. */
  header?: ReactNode;
  /** True gives a padded, scrolling body. False gives an unpadded body, for a list or a fixed layout. */
  scroll?: boolean;
  /** Pull to refresh for the scrolling body. A list uses `useRefreshControl`. */
  onRefresh?: () => Promise<unknown>;
  /** Stays at the bottom and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** The height that stays visible between the focused field and the keyboard. */
  focusedFieldClearance?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Handles the keyboard and safe areas, so that its children never do. */
export function Screen({
  header,
  scroll = true,
  onRefresh,
  footer,
  floatingButton,
  focusedFieldClearance = FOCUSED_FIELD_CLEARANCE,
  contentStyle,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  // A tab bar covers the bottom safe area itself.
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // A body that does not scroll may hold bottom controls of its own, such as a composer.
  useToastsAtBottom(scroll && !footer && !floatingButton && !hasTabBar);

  const headerElement = header ?? <StackHeader {...headerProps} />;
  const footerElement = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
    >
      {footer}
    </View>
  );
  const bodyStyle = [styles.body, !footer && { marginBottom: bottomInset }];

  if (!scroll) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.screen}
      >
        {headerElement}
        <View style={[bodyStyle, contentStyle]}>
          {children}
          {floatingButton}
        </View>
        {footerElement}
      </KeyboardAvoidingView>
    );
  }
  return (
    <View style={styles.screen}>
      {headerElement}
      <View style={bodyStyle}>
        <KeyboardAwareScrollView
          bottomOffset={focusedFieldClearance + (footer ? footerHeight - bottomInset : 0)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            !!floatingButton && styles.floatingButtonClearance,
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
        {floatingButton}
      </View>
      {footerElement && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>{footerElement}</KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  floatingButtonClearance: { paddingBottom: sizes.floatingButtonClearance },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
