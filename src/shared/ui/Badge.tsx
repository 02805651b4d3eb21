import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createStyleHook,
  maxFontScale,
  radius,
  spacing,
  tones,
  useColors,
  type Tone,
} from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** `large` is a stand-alone pill, such as the business-call banner. */
  size?: 'regular' | 'large';
  /** Draws a status dot before the label. */
  dot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'primary', icon, size = 'regular', dot, style }: BadgeProps) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const isLarge = size === 'large';
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: colors[background] }, style]}>
      {dot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      {icon && <Icon name={icon} size={isLarge ? 16 : 13} color={foreground} />}
      <Text
        variant={isLarge ? 'detail' : 'micro'}
        weight="bold"
        color={foreground}
        tabular={isLarge}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

interface CountBadgeProps {
  count: number;
  /** `alert` has a ring that separates it from the icon it overlaps. `inline` belongs in a row. */
  variant?: 'alert' | 'inline';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, variant = 'alert', style }: CountBadgeProps) {
  const styles = useStyles();
  if (count <= 0) return null;
  const color = variant === 'alert' ? 'onError' : 'onPrimary';
  return (
    <View style={[styles.count, styles[variant], style]}>
      <Text variant="micro" color={color} align="center" allowFontScaling={false}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radius.round,
  },
  regular: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 3 },
  large: { gap: 6, paddingHorizontal: 14, paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    height: 20,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
  },
  alert: { borderWidth: 2, borderColor: colors.surface, backgroundColor: colors.error },
  inline: { backgroundColor: colors.primary },
}));
