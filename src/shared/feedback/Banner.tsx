import { StyleSheet, View } from 'react-native';

import { Button, type Action } from '@/src/shared/ui/Button';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { radius, spacing, tones, useColors } from '@/src/theme';

const DEFAULT_ICONS = {
  primary: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
} as const satisfies Record<string, IconName>;

interface BannerProps {
  /** `bar` spans the screen under the header; `card` sits in the content. */
  variant?: 'bar' | 'card';
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
}

export function Banner({
  variant = 'card',
  tone = 'warning',
  icon,
  title,
  message,
  action,
}: BannerProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const isBar = variant === 'bar';
  const actionButton = action && (
    <Button
      {...action}
      variant="text"
      size="small"
      color={foreground}
      style={isBar ? styles.barAction : styles.cardAction}
    />
  );
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles[variant], { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <View style={styles.texts}>
        {!!title && (
          <Text weight="bold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="detail">{message}</Text>
        {!isBar && actionButton}
      </View>
      {isBar && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  barAction: { marginEnd: -spacing.sm, marginVertical: -spacing.xs },
  cardAction: { alignSelf: 'flex-start', marginStart: -spacing.sm, marginBottom: -spacing.md },
});
