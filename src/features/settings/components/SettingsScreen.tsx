import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AutoRepliesRow } from '@/src/features/auto-replies/components/AutoRepliesRow';
import { AvailabilityRow } from '@/src/features/availability/components/AvailabilityRow';
import { SavedRepliesRow } from '@/src/features/saved-replies/components/SavedRepliesRow';
import { ProfileCard } from '@/src/features/team/components/ProfileCard';
import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { useCurrentMember, useIsOwner } from '@/src/shared/hooks/useSession';
import { Screen } from '@/src/shared/layout/Screen';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { Text } from '@/src/shared/ui/Text';

import { AccountActions } from './AccountActions';
import { AppearanceRow } from './AppearanceRow';
import { BusinessGroup } from './BusinessGroup';
import { CallsGroup } from './CallsGroup';
import { PermissionsGroup } from './PermissionsGroup';

export function SettingsScreen(): ReactElement {
  const member = useCurrentMember();
  const isOwner = useIsOwner();

  return (
    <Screen header={<TabScreenHeader title="Settings" />}>
      <ProfileCard
        member={member}
        detail={`Ext. ${member.extension}`}
        onPress={() => router.push('/profile')}
      />
      <ListGroup>
        <AvailabilityRow />
        <AppearanceRow />
      </ListGroup>
      <CallsGroup />
      <ListGroup label="Texting">
        <SavedRepliesRow />
        {isOwner && <AutoRepliesRow />}
      </ListGroup>
      {isOwner && <BusinessGroup />}
      <PermissionsGroup />
      <AccountActions />
      <Text variant="caption" color="textSecondary" align="center">
        Deskbell {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
