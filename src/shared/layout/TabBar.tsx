import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { CountBadge } from '@/src/shared/ui/Badge';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, maxFontScale, radius, spacing, useColors } from '@/src/theme';

const ICON_SIZE = 24;

/** The `tabBar` of expo-router's Tabs. Reads each tab's `title`, `tabBarIcon` and numeric `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const badgeCount = Number(tabBarBadge ?? 0);

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${title}, ${badgeCount} new` : title}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={styles.iconFrame}>
              {isSelected && <View style={styles.pill} />}
              {tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <Text
              variant="micro"
              weight={isSelected ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  iconFrame: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center' },
  pill: {
    position: 'absolute',
    zIndex: -1,
    width: '100%',
    height: '100%',
    borderRadius: radius.round,
    backgroundColor: colors.primaryContainer,
  },
  badge: { position: 'absolute', top: -spacing.xs, start: 31 },
}));
