import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PhoneNumber } from '@/src/api/types';
import { useTargetDescription } from '@/src/features/receptionist/hooks/useTargetDescription';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Badge } from '@/src/shared/ui/Badge';
import { Card } from '@/src/shared/ui/Card';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, spacing } from '@/src/theme';

import { NUMBER_BADGES } from '../lib/states';

function summarizeNames(names: string[]): string {
  return names.length > 3 ? `${names[0]} and ${names.length - 1} others` : names.join(', ');
}

export function NumberListItem({ number }: { number: PhoneNumber }): ReactElement {
  const styles = useStyles();
  const route = useTargetDescription(number.route);
  const { data: members = [] } = useMembers();
  const memberNames = members
    .filter((member) => number.assignedMemberIds.includes(member.id))
    .map((member) => member.displayName);

  return (
    <Card onPress={() => router.push(`/numbers/${number.id}`)}>
      <View style={styles.row}>
        <Text weight="semiBold" color="textSecondary" numberOfLines={2} style={styles.text}>
          {number.label}
        </Text>
        <Badge dot {...NUMBER_BADGES[number.state]} />
      </View>
      <View style={styles.row}>
        <Text variant="title" style={styles.text}>
          {formatPhoneNumber(number.e164)}
        </Text>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      <View style={styles.details}>
        <Detail icon="phone-incoming-outline" label="Calls go to" value={route.title} />
        <Detail
          icon="account-multiple-outline"
          label="Assigned to"
          value={number.assignedMemberIds.length > 0 ? summarizeNames(memberNames) : 'nobody'}
        />
      </View>
    </Card>
  );
}

interface DetailProps {
  icon: IconName;
  label: string;
  value: string;
}

function Detail({ icon, label, value }: DetailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color="textSecondary" />
      <Text variant="detail" color="textSecondary" numberOfLines={2} style={styles.text}>
        {label}{' '}
        <Text variant="detail" weight="bold">
          {value}
        </Text>
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  details: {
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
