import { Pressable } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type Action } from '@/src/shared/ui/Button';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, motion, radius, shadows, sizes, spacing } from '@/src/theme';

import { useToastPosition } from './toast-position';

const TONE_ICONS = { success: 'check-circle', error: 'alert-circle', info: 'information' } as const;
/** Clears a footer with two buttons, the composer, or the tab bar and its floating button. */
const BOTTOM_CLEARANCE = 148;

export interface ToastOptions {
  tone?: keyof typeof TONE_ICONS;
  action?: Action;
}

interface ToastProps extends ToastOptions {
  message: string;
  onDismiss: () => void;
}

/**
 * Sits above the keyboard and the controls at the bottom of a screen. With an action, a tap
 * dismisses it. Without one, it lets touches through.
 */
export function Toast({ message, tone = 'success', action, onDismiss }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const position = useToastPosition();
  const offsets = {
    top: { top: insets.top + spacing.sm },
    aboveControls: { bottom: insets.bottom + BOTTOM_CLEARANCE },
    bottom: { bottom: insets.bottom + spacing.lg },
  };
  const isError = tone === 'error';
  const color = isError ? 'onError' : 'onInverseSurface';
  return (
    <KeyboardStickyView
      enabled={position !== 'top'}
      offset={{ opened: insets.bottom }}
      style={[styles.frame, offsets[position], !action && styles.passThrough]}
    >
      <Animated.View
        entering={FadeIn.duration(motion.normal)}
        role={isError ? 'alert' : 'status'}
        style={[styles.toast, isError && styles.error, action && styles.interactive]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.content}>
          <Icon name={TONE_ICONS[tone]} size={20} color={color} />
          <Text color={color} weight="semiBold" style={styles.message}>
            {message}
          </Text>
        </Pressable>
        {action && (
          <Button
            variant="text"
            size="small"
            color={isError ? 'onError' : 'accent'}
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { position: 'absolute', start: spacing.md, end: spacing.md },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.error },
  interactive: { paddingEnd: spacing.sm },
  passThrough: { pointerEvents: 'none' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1, paddingVertical: spacing.md },
}));
