import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/src/shared/ui/IconTile';
import type { IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { callColors, radius, spacing } from '@/src/theme';

interface TransferCardProps {
  icon: IconName;
  title: string;
  message?: string | null;
}

export function TransferCard({ icon, title, message }: TransferCardProps): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.card}>
      <IconTile icon={icon} tone="accent" round />
      <View style={styles.texts}>
        <Text variant="rowTitle" color="onBrand" numberOfLines={2}>
          {title}
        </Text>
        {!!message && (
          <Text variant="detail" color="onBrandSecondary">
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: callColors.control,
  },
  texts: { flex: 1 },
});
