import { Pressable } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type Action } from '@/src/shared/ui/Button';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, motion, radius, shadows, sizes, spacing } from '@/src/theme';

const TONE_ICONS = { success: 'check-circle', error: 'alert-circle', info: 'information' } as const;

export interface ToastOptions {
  tone?: keyof typeof TONE_ICONS;
  action?: Action;
}

interface ToastProps extends ToastOptions {
  message: string;
  onDismiss: () => void;
}

/**
 * Sits under the header, clear of its buttons, the keyboard and footers. With an action, a tap
 * dismisses it. Without one, it lets touches through.
 */
export function Toast({ message, tone = 'success', action, onDismiss }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isError = tone === 'error';
  const color = isError ? 'onError' : 'onInverseSurface';
  return (
    <Animated.View
      entering={FadeIn.duration(motion.normal)}
      role={isError ? 'alert' : 'status'}
      style={[
        styles.toast,
        { top: insets.top + sizes.header + spacing.sm },
        isError && styles.error,
        action ? styles.interactive : styles.passThrough,
      ]}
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
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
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
