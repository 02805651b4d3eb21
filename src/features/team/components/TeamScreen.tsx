import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@/src/api/types';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { Banner } from '@/src/shared/feedback/Banner';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { useRefreshControl } from '@/src/shared/hooks/useRefreshControl';
import { Screen } from '@/src/shared/layout/Screen';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';
import { ListGroupItem } from '@/src/shared/ui/ListGroup';
import { SectionLabel } from '@/src/shared/ui/Section';
import { sizes, spacing } from '@/src/theme';

import { useRefreshTeam } from '../hooks/useRefreshTeam';
import { describeOnlineCount } from '../lib/member-description';
import { InvitationRow, MemberRow } from './MemberRow';
import { SetupTiles } from './SetupTiles';

const SECTION_LABELS = { accepted: 'People', pending: 'Invited' } as const;

function openInviteForm(): void {
  router.push('/members/invite');
}

function listRows(members: Member[]): { member: Member; isFirst: boolean; isLast: boolean }[] {
  return Object.keys(SECTION_LABELS).flatMap((inviteState) =>
    members
      .filter((member) => member.inviteState === inviteState)
      .map((member, index, section) => ({
        member,
        isFirst: index === 0,
        isLast: index === section.length - 1,
      })),
  );
}

export function TeamScreen(): ReactElement {
  const members = useMembers();
  const numbers = useNumbers().data ?? [];
  const refreshControl = useRefreshControl(useRefreshTeam());
  const rows = listRows(members.data ?? []);

  return (
    <Screen
      scroll={false}
      header={
        <TabScreenHeader
          title="Team"
          subtitle={members.data && describeOnlineCount(members.data)}
        />
      }
      floatingButton={
        members.data && (
          <FloatingButton
            icon="account-plus-outline"
            label="Invite an employee"
            onPress={openInviteForm}
          />
        )
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ member }) => member.id}
        getItemType={({ member }) => member.inviteState}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<SetupTiles />}
        ListEmptyComponent={
          <View style={styles.section}>
            <QueryContent query={members}>{() => null}</QueryContent>
          </View>
        }
        ListFooterComponent={
          rows.length === 1 ? (
            <View style={styles.section}>
              <Banner
                tone="primary"
                icon="account-group-outline"
                title="It’s just you so far"
                message="Employees answer business calls on their own phones, each with an extension."
                action={{ label: 'Invite your first employee', onPress: openInviteForm }}
              />
            </View>
          ) : null
        }
        renderItem={({ item: { member, isFirst, isLast } }) => (
          <>
            {isFirst && (
              <SectionLabel style={styles.section}>
                {SECTION_LABELS[member.inviteState]}
              </SectionLabel>
            )}
            <ListGroupItem isFirst={isFirst} isLast={isLast}>
              {member.inviteState === 'pending' ? (
                <InvitationRow key={member.id} member={member} />
              ) : (
                <MemberRow member={member} numbers={numbers} />
              )}
            </ListGroupItem>
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: sizes.floatingButtonClearance,
  },
  section: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
