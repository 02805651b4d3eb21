import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Menu } from '@/src/api/menus';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { Badge } from '@/src/shared/ui/Badge';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { Text } from '@/src/shared/ui/Text';
import { sizes, spacing } from '@/src/theme';

import { useTargetDirectory } from '../hooks/useTargetDirectory';
import { sortOptions } from '../lib/menu-draft';
import { describeMenuUsage } from '../lib/menu-usage';
import { describeTarget } from '../lib/targets';

export function MenuCard({ menu }: { menu: Menu }) {
  const directory = useTargetDirectory();
  const numbers = useNumbers().data ?? [];
  const isAnswering = menu.numberIds.length > 0;
  return (
    <Card
      style={styles.card}
      onPress={() => router.push({ pathname: '/menus/[id]', params: { id: menu.id } })}
    >
      <View style={styles.header}>
        <IconTile
          icon="room-service-outline"
          tone={isAnswering ? 'solid' : 'primary'}
          size={sizes.avatar}
        />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {menu.name}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {describeMenuUsage(menu, numbers, directory)}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      {(menu.options.length > 0 || !menu.greeting) && (
        <View style={styles.badges}>
          {sortOptions(menu.options).map(({ key, target }) => (
            <Badge
              key={key}
              size="large"
              label={`${key} · ${describeTarget(target, directory).title}`}
            />
          ))}
          {!menu.greeting && (
            <Badge size="large" tone="warning" icon="microphone-off" label="No greeting" />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
