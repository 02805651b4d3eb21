import { router } from 'expo-router';

import type { RingGroup } from '@/src/api/ring-groups';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { Screen } from '@/src/shared/layout/Screen';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useRingGroups } from '../hooks/useRingGroups';
import { useTargetDescription } from '../hooks/useTargetDescription';
import { formatOnlineCount } from '../lib/targets';

const CREATE_ACTION = {
  label: 'Create a ring group',
  onPress: () => router.push('/ring-groups/new'),
};

export function RingGroupsScreen() {
  const groupsQuery = useRingGroups();
  return (
    <Screen
      title="Ring groups"
      onRefresh={groupsQuery.refetch}
      floatingButton={
        !!groupsQuery.data?.length && <FloatingButton icon="plus" {...CREATE_ACTION} />
      }
    >
      <QueryContent query={groupsQuery}>
        {(groups) =>
          groups.length > 0 ? (
            <ListGroup hint="To use a group, choose it for a number or a receptionist key.">
              {groups.map((group) => (
                <RingGroupRow key={group.id} group={group} />
              ))}
            </ListGroup>
          ) : (
            <EmptyState
              icon="account-multiple-outline"
              badgeIcon="phone-ring-outline"
              title="Ring several phones at once"
              message="Everyone who is online rings, and the first to answer takes the call."
              action={CREATE_ACTION}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function RingGroupRow({ group }: { group: RingGroup }) {
  const members = useMembers().data ?? [];
  const noAnswerTarget = useTargetDescription(group.noAnswerTarget);
  return (
    <ListRow
      title={group.name}
      subtitle={`${formatOnlineCount(group, members)} · ${group.ringSec} s, then ${noAnswerTarget.title}`}
      leading={<IconTile icon="account-multiple-outline" />}
      chevron
      onPress={() => router.push({ pathname: '/ring-groups/[id]', params: { id: group.id } })}
    />
  );
}
