import type { ReactElement } from 'react';

import type { Conversation } from '@/src/api/conversations';
import type { Member } from '@/src/api/types';
import { MemberAvatar } from '@/src/shared/components/MemberAvatar';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { Sheet, type SheetProps } from '@/src/shared/feedback/Sheet';
import { ChoiceRow } from '@/src/shared/forms/ChoiceRow';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { useCurrentMember } from '@/src/shared/hooks/useSession';
import { describePresence, hasNumberAccess } from '@/src/shared/lib/member-status';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { Button } from '@/src/shared/ui/Button';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { Text } from '@/src/shared/ui/Text';

import { useAssignConversation } from '../hooks/useAssignConversation';

interface AssignSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  conversation: Conversation;
}

export function AssignSheet({ conversation, visible, onClose }: AssignSheetProps): ReactElement {
  const currentMember = useCurrentMember();
  const membersQuery = useMembers();
  const assignConversation = useAssignConversation(conversation.id);

  function selectAssignee(assignee: Member | null): void {
    onClose();
    if ((assignee?.id ?? null) !== conversation.assigneeId) assignConversation(assignee);
  }

  function renderMemberRow(member: Member): ReactElement {
    const isAssignee = member.id === conversation.assigneeId;
    const ownTitle = isAssignee ? 'Assigned to me' : 'Assign to me';
    return (
      <ChoiceRow
        key={member.id}
        role="radio"
        checked={isAssignee}
        title={member.id === currentMember.id ? ownTitle : member.displayName}
        subtitle={describePresence(member)}
        leading={<MemberAvatar member={member} />}
        onPress={() => selectAssignee(member)}
      />
    );
  }

  return (
    <Sheet
      visible={visible}
      title="Assign conversation"
      subtitle={describeRemoteParty(conversation).name}
      footer={
        conversation.assigneeId && (
          <Button variant="tonal" label="Unassign" onPress={() => selectAssignee(null)} />
        )
      }
      onClose={onClose}
    >
      <QueryContent query={membersQuery}>
        {(members) => {
          const teammates = members.filter(
            (member) =>
              member.id !== currentMember.id && hasNumberAccess(member, conversation.numberId),
          );
          return (
            <>
              <ListGroup>{[currentMember, ...teammates].map(renderMemberRow)}</ListGroup>
              <Text variant="detail" color="textSecondary">
                {teammates.length > 0
                  ? 'While the person you choose is online, only they are notified of new texts.'
                  : 'Teammates show up here once they have access to this number.'}
              </Text>
            </>
          );
        }}
      </QueryContent>
    </Sheet>
  );
}
