import { useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '@/src/shared/ui/Button';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, radius, spacing, tones, useColors, type Tone } from '@/src/theme';

const ILLUSTRATION_SIZE = 132;
/** On a shorter screen the illustration would push the text and actions out of view. */
const MIN_ILLUSTRATED_HEIGHT = 640;

interface EmptyStateProps {
  icon: IconName;
  /** Drawn in an accent circle at the illustration's corner. */
  badgeIcon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  badgeIcon,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <View style={[styles.container, !hasIllustration && styles.compactContainer]}>
      {hasIllustration && (
        <View style={[styles.illustration, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={60} color={foreground} />
          {badgeIcon && (
            <View style={styles.badge}>
              <IconTile icon={badgeIcon} tone="accent" round />
            </View>
          )}
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      <View style={[styles.actions, !hasIllustration && styles.compactActions]}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="tonal" {...secondaryAction} />}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compactContainer: { paddingVertical: spacing.sm },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radius.round,
  },
  badge: {
    position: 'absolute',
    end: -2,
    bottom: 2,
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  actions: { width: '100%', maxWidth: 320, gap: spacing.sm, marginTop: spacing.lg },
  compactActions: { marginTop: spacing.sm },
}));
