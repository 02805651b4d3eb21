import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getUnsentTextCount } from '@/src/data/user-storage';
import { AutoRepliesRow } from '@/src/features/auto-replies/components/AutoRepliesRow';
import { getUnsyncedMemoCount } from '@/src/features/memos/lib/queue-store';
import { SavedRepliesRow } from '@/src/features/saved-replies/components/SavedRepliesRow';
import { ProfileCard } from '@/src/features/team/components/ProfileCard';
import { SetupList } from '@/src/features/team/components/SetupList';
import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';
import { useSignOut } from '@/src/shared/hooks/useAuthentication';
import { useOwnStatus } from '@/src/shared/hooks/useOwnStatus';
import { useCurrentMember, useIsOwner } from '@/src/shared/hooks/useSession';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { AppearanceRow } from './AppearanceRow';
import { CallsGroup } from './CallsGroup';
import { OwnNumbersGroup } from './OwnNumbersGroup';
import { PermissionsGroup } from './PermissionsGroup';

function getSignOutWarning(textCount: number, memoCount: number): string {
  const texts = textCount === 1 ? '1 text hasn’t' : `${textCount} texts haven’t`;
  const memos = memoCount === 1 ? '1 memo hasn’t' : `${memoCount} memos haven’t`;
  const sentences = [
    textCount > 0 && `${texts} been sent and will be deleted, along with your drafts.`,
    memoCount > 0 && `${memos} synced and will be lost.`,
    'Business calls will stop ringing on this phone.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function SettingsScreen(): ReactElement {
  const member = useCurrentMember();
  const isOwner = useIsOwner();
  const { isOnline, toggleStatus } = useOwnStatus();
  const confirm = useConfirm();
  const signOut = useSignOut();

  function openProfile(): void {
    router.push({ pathname: '/members/[id]', params: { id: member.id } });
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: getSignOutWarning(getUnsentTextCount(), getUnsyncedMemoCount()),
      confirmLabel: 'Yes, sign out',
      destructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Screen header={<TabScreenHeader title="Settings" />}>
      <ProfileCard
        member={member}
        detail={`Ext. ${member.extension}`}
        onPress={isOwner ? openProfile : undefined}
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
      {isOwner ? <SetupList label="Business" /> : <OwnNumbersGroup />}
      <PermissionsGroup />
      <Button
        label="Sign out"
        icon="logout"
        variant="destructiveTonal"
        loading={signOut.isPending}
        onPress={confirmSignOut}
        style={styles.signOut}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Deskbell {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ signOut: { marginTop: spacing.sm } });
