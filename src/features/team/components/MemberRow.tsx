import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Member, PhoneNumber } from '@/src/api/types';
import { useIsNarrowScreen } from '@/src/shared/hooks/useIsNarrowScreen';
import { useNow } from '@/src/shared/hooks/useNow';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Badge } from '@/src/shared/ui/Badge';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { createStyleHook, sizes, spacing } from '@/src/theme';

import { describeMember } from '../lib/member-description';
import { ResendInvitationButton } from './ResendInvitationButton';

function openMember({ id }: Member): void {
  router.push({ pathname: '/members/[id]', params: { id } });
}

export function MemberRow({
  member,
  numbers,
}: {
  member: Member;
  numbers: PhoneNumber[];
}): ReactElement {
  const { timeZone } = useBusiness();
  const now = useNow();
  // On a narrow screen the chevron would push the owner's badge below the name.
  const hasChevron = !useIsNarrowScreen();
  return (
    <ListRow
      leading={<Avatar name={member.displayName} id={member.id} presence={member.status} />}
      title={member.displayName}
      titleAccessory={member.role === 'owner' && <Badge label="Owner" tone="primary" />}
      subtitle={describeMember(member, numbers, now, timeZone)}
      value={member.extension}
      chevron={hasChevron}
      onPress={() => openMember(member)}
    />
  );
}

/** Resend sits beside the row, because a screen reader cannot reach a button inside a button. */
export function InvitationRow({ member }: { member: Member }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.invitation}>
      <View style={styles.details}>
        <ListRow
          leading={<IconTile icon="email-outline" size={sizes.avatar} round />}
          title={member.displayName}
          subtitle={member.email}
          numberOfLines={1}
          onPress={() => openMember(member)}
        />
      </View>
      <View style={styles.action}>
        <ResendInvitationButton member={member} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  invitation: { flexDirection: 'row' },
  details: { flex: 1 },
  action: {
    justifyContent: 'center',
    paddingEnd: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
