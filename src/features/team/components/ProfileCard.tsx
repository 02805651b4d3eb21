import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@/src/api/types';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

interface ProfileCardProps {
  member: Member;
  /** Follows the role. */
  detail: string;
  /** Opens the full profile, which then shows the e-mail address in place of the card. */
  onPress?: () => void;
}

export function ProfileCard({ member, detail, onPress }: ProfileCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={member.displayName} id={member.id} size={52} presence={member.status} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {member.displayName}
        </Text>
        <Text variant="detail" color="textSecondary">
          {member.role === 'owner' ? 'Owner' : 'Employee'} · {detail}
        </Text>
        {!onPress && (
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {member.email}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-right" color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
