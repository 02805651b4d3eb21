import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, maxFontScale, sizes, spacing } from '@/src/theme';

import { ScreenBanners } from './ScreenBanners';

export interface StackHeaderProps {
  /** Without a title the header has no bar and blends into the page. */
  title?: string;
  back?: 'arrow' | 'close' | 'none';
  onBack?: () => void;
  /** Takes the title's position, such as a progress bar. */
  headerCenter?: ReactNode;
  headerRight?: ReactNode;
}

/** Goes to the previous screen, or to `/` when a link or notification opened this one directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function StackHeader({
  title,
  back = 'arrow',
  onBack = navigateBack,
  headerCenter,
  headerRight,
}: StackHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTitle = title !== undefined;
  const hasContent = hasTitle || back !== 'none' || Boolean(headerCenter || headerRight);
  return (
    <>
      <View style={[hasTitle && styles.bar, { paddingTop: insets.top }]}>
        {hasContent && (
          <View style={styles.row}>
            {back === 'arrow' && (
              <IconButton variant="outlined" icon="arrow-left" label="Back" onPress={onBack} />
            )}
            {back === 'close' && (
              <IconButton variant="outlined" icon="close" label="Close" onPress={onBack} />
            )}
            <View style={styles.center}>
              {headerCenter ??
                (hasTitle && (
                  <Text
                    role="heading"
                    variant="heading"
                    numberOfLines={1}
                    maxFontSizeMultiplier={maxFontScale.compact}
                  >
                    {title}
                  </Text>
                ))}
            </View>
            {headerRight}
          </View>
        )}
      </View>
      <ScreenBanners />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    minHeight: sizes.header,
  },
  center: { flex: 1 },
}));
