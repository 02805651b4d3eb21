import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { AutoReplies } from '@/src/api/auto-replies';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Badge } from '@/src/shared/ui/Badge';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { Text } from '@/src/shared/ui/Text';
import { sizes, spacing } from '@/src/theme';

import { AUTO_REPLY_KINDS, countEnabledReplies, KIND_DESCRIPTIONS } from '../lib/kinds';

export function AutoRepliesCard({ replies }: { replies: AutoReplies }) {
  const { numberId, numberLabel, numberE164 } = replies;
  return (
    <Card
      style={styles.card}
      onPress={() => router.push({ pathname: '/auto-replies/[numberId]', params: { numberId } })}
    >
      <View style={styles.header}>
        <IconTile
          icon="reply-outline"
          tone={countEnabledReplies([replies]) > 0 ? 'solid' : 'primary'}
          size={sizes.avatar}
        />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {numberLabel}
          </Text>
          <Text variant="detail" color="textSecondary">
            {formatPhoneNumber(numberE164)}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      <View style={styles.badges}>
        {AUTO_REPLY_KINDS.map((kind) => {
          const { title, icon } = KIND_DESCRIPTIONS[kind];
          const { isEnabled } = replies[kind];
          return (
            <Badge
              key={kind}
              size="large"
              icon={icon}
              tone={isEnabled ? 'success' : 'neutral'}
              label={`${title} · ${isEnabled ? 'On' : 'Off'}`}
            />
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
