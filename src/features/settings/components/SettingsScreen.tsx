import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AutoRepliesRow } from '@/src/features/auto-replies/components/AutoRepliesRow';
import { SavedRepliesRow } from '@/src/features/saved-replies/components/SavedRepliesRow';
import { ProfileCard } from '@/src/features/team/components/ProfileCard';
import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';
import { useOwnStatus } from '@/src/shared/hooks/useOwnStatus';
import { useCurrentMember, useIsOwner } from '@/src/shared/hooks/useSession';
import { Screen } from '@/src/shared/layout/Screen';
import { IconTile } from '@/src/shared/ui/IconTile';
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
  const { isOnline, toggleStatus } = useOwnStatus();

  return (
    <Screen header={<TabScreenHeader title="Settings" />}>
      <ProfileCard
        member={member}
        detail={`Ext. ${member.extension}`}
        onPress={() => router.push('/profile')}
      />
      <ListGroup>
        <SwitchRow
          leading={<IconTile icon="phone-ring-outline" />}
          title="Available for calls"
          subtitle={isOnline ? 'Business calls ring your phone' : 'Business calls won’t ring you'}
          value={isOnline}
          onValueChange={toggleStatus}
        />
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
