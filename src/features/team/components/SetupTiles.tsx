import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/shared/ui/Card';
import { IconTile } from '@/src/shared/ui/IconTile';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { useSetupLinks } from '../hooks/useSetupLinks';

export function SetupTiles(): ReactElement {
  const links = useSetupLinks();
  return (
    <View style={styles.tiles}>
      {links.map(({ title, icon, href, summary }) => (
        <Card key={title} onPress={() => router.push(href)} style={styles.tile}>
          <IconTile icon={icon} />
          <View>
            <Text variant="detail" weight="bold">
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {summary ?? '–'}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tiles grow from their text's width, and wrap when large text needs more room.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '27%',
    gap: spacing.sm,
    padding: spacing.md,
    paddingEnd: spacing.xs,
  },
});
