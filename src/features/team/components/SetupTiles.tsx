import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '@/src/shared/hooks/useIsNarrowScreen';
import { Card } from '@/src/shared/ui/Card';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { useSetupLinks } from '../hooks/useSetupLinks';
import { SetupRows } from './SetupRows';

export function SetupTiles(): ReactElement {
  const links = useSetupLinks();
  // Three equal tiles do not fit their titles on a narrow screen.
  if (useIsNarrowScreen()) {
    return (
      <ListGroup>
        <SetupRows />
      </ListGroup>
    );
  }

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
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    paddingEnd: spacing.xs,
  },
});
