import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, opacity, radius, sizes, spacing } from '@/src/theme';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label, hint and error around a form control. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <Text variant="sectionLabel" color="textSecondary" style={[styles.inset, styles.label]}>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="detail" color="textSecondary" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Renders nothing when `message` is empty. */
export function FieldError({ message }: { message?: string }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={[styles.error, styles.inset]}>
      <Icon name="alert-circle" size={16} color="error" style={styles.errorIcon} />
      <Text role="alert" aria-live="polite" variant="detail" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** The bordered box shared by text and select fields. Focus and errors thicken the border without a layout shift. */
export const useFieldBoxStyles = createStyleHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.primary },
  invalid: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.error },
  disabled: { opacity: opacity.disabled },
}));

const useStyles = createStyleHook(() => ({
  field: { gap: 6 },
  // With the field's gap, this matches the spacing of a SectionLabel.
  label: { paddingTop: spacing.xs, paddingBottom: spacing.xxs },
  inset: { paddingHorizontal: spacing.xs },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { marginTop: 1 },
  errorText: { flex: 1 },
}));
