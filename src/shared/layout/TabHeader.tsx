import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/shared/ui/Icon';
import { Logo } from '@/src/shared/ui/Logo';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, maxFontScale, sizes, spacing } from '@/src/theme';

import { ScreenBanners } from './ScreenBanners';

export interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the subtitle a button with a drop-down chevron. */
  onSubtitlePress?: () => void;
  right?: ReactNode;
  /** A ChipRow or SearchField under the title. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, onSubtitlePress, right, children }: TabHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const subtitleText = !!subtitle && (
    <Text
      variant="detail"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale.compact}
      style={styles.subtitle}
    >
      {subtitle}
    </Text>
  );
  return (
    <>
      <View style={[styles.bar, { paddingTop: insets.top }]}>
        <View style={styles.row}>
          <Logo />
          <View style={styles.titles}>
            <Text role="heading" variant="title" numberOfLines={1}>
              {title}
            </Text>
            {onSubtitlePress ? (
              <Touchable
                aria-label={subtitle}
                onPress={() => onSubtitlePress()}
                style={styles.subtitleButton}
              >
                {subtitleText}
                <Icon name="chevron-down" size={16} color="textSecondary" />
              </Touchable>
            ) : (
              subtitleText
            )}
          </View>
          {right}
        </View>
        {children && <View style={styles.accessories}>{children}</View>}
      </View>
      <ScreenBanners />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.header },
  titles: { flex: 1, paddingVertical: spacing.sm },
  subtitle: { flexShrink: 1 },
  // The touch target extends upwards over the title.
  subtitleButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginTop: -30,
    paddingTop: 30,
  },
  accessories: { gap: spacing.md, paddingBottom: spacing.md },
}));
