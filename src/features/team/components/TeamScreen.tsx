import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '@/src/shared/components/QueryContent';
import { SectionedList } from '@/src/shared/components/SectionedList';
import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { Banner } from '@/src/shared/feedback/Banner';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { useRefreshControl } from '@/src/shared/hooks/useRefreshControl';
import { Screen } from '@/src/shared/layout/Screen';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';
import { spacing } from '@/src/theme';

import { useRefreshTeam } from '../hooks/useRefreshTeam';
import { describeOnlineCount } from '../lib/member-description';
import { InvitationRow, MemberRow } from './MemberRow';
import { SetupTiles } from './SetupTiles';

const SECTION_LABELS = { accepted: 'People', pending: 'Invited' } as const;

function openInviteForm(): void {
  router.push('/members/invite');
}

export function TeamScreen(): ReactElement {
  const members = useMembers();
  const numbers = useNumbers().data ?? [];
  const refreshControl = useRefreshControl(useRefreshTeam());
  const rows = members.data ?? [];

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
      <SectionedList
        rows={rows}
        getSectionLabel={(member) => SECTION_LABELS[member.inviteState]}
        renderRow={(member) =>
          member.inviteState === 'pending' ? (
            <InvitationRow key={member.id} member={member} />
          ) : (
            <MemberRow member={member} numbers={numbers} />
          )
        }
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.section}>
            <SetupTiles />
          </View>
        }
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
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.lg } });
