import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/src/shared/ui/Badge';
import { Card } from '@/src/shared/ui/Card';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, spacing, type ColorName, type Tone } from '@/src/theme';

interface NumberListCardProps {
  label: string;
  badge: { label: string; tone: Tone };
  title: string;
  caption?: string;
  onPress?: () => void;
  /** Shown under a separator, such as NumberDetail rows. */
  children: ReactNode;
}

export function NumberListCard({
  label,
  badge,
  title,
  caption,
  onPress,
  children,
}: NumberListCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card onPress={onPress}>
      <View style={[styles.row, styles.heading]}>
        <Text weight="semiBold" color="textSecondary" numberOfLines={2} style={styles.text}>
          {label}
        </Text>
        <Badge dot {...badge} />
      </View>
      <View style={styles.row}>
        <Text variant="title" style={styles.text}>
          {title}
        </Text>
        {onPress && <Icon name="chevron-right" color="textSecondary" />}
      </View>
      {!!caption && (
        <Text variant="detail" color="textSecondary">
          {caption}
        </Text>
      )}
      <View style={styles.details}>{children}</View>
    </Card>
  );
}

interface NumberDetailProps {
  icon: IconName;
  label: string;
  value?: string;
  color?: ColorName;
}

export function NumberDetail({
  icon,
  label,
  value,
  color = 'textSecondary',
}: NumberDetailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="detail" color={color} numberOfLines={2} style={styles.text}>
        {label}{' '}
        <Text variant="detail" weight="bold">
          {value}
        </Text>
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { alignItems: 'flex-start', marginBottom: spacing.xxs },
  text: { flex: 1 },
  details: {
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
