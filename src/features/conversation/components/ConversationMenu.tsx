import { useState, type ReactElement } from 'react';

import type { Conversation } from '@/src/api/conversations';
import { AssignSheet } from '@/src/features/inbox/components/AssignSheet';
import { useSpamActions } from '@/src/features/spam/hooks/useSpamActions';
import { ActionSheet, type SheetAction } from '@/src/shared/feedback/ActionSheet';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useCopyPhoneNumber } from '@/src/shared/hooks/useCopyPhoneNumber';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';

import { useHasTeammates } from '../hooks/useHasTeammates';

interface ConversationMenuProps {
  conversation: Conversation;
  isLineInService: boolean;
  contactAction: SheetAction;
  visible: boolean;
  onClose: () => void;
  onMarkUnread: () => void;
  onOptOut: () => void;
}

export function ConversationMenu({
  conversation,
  isLineInService,
  contactAction,
  onMarkUnread,
  onOptOut,
  ...sheetProps
}: ConversationMenuProps): ReactElement {
  const confirm = useConfirm();
  const copyPhoneNumber = useCopyPhoneNumber();
  const { markSpam } = useSpamActions();
  const hasTeammates = useHasTeammates();
  const [isAssignSheetOpen, setIsAssignSheetOpen] = useState(false);

  const { remote, isSpam } = conversation;
  const isInInbox = conversation.lastActivityAt !== null;
  const { name, detail, phoneNumber } = describeRemoteParty(conversation);

  async function confirmOptOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Stop texting this customer?',
      message: `Nobody on your team can text ${name} again until they text START. You can still call them.`,
      confirmLabel: 'Opt out',
      destructive: true,
    });
    if (isConfirmed) onOptOut();
  }

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={name}
        subtitle={detail ?? undefined}
        actions={[
          {
            label: 'Assign',
            icon: 'account-check-outline',
            isHidden: !hasTeammates || !isInInbox,
            opensSheet: true,
            onPress: () => setIsAssignSheetOpen(true),
          },
          { ...contactAction, isHidden: !phoneNumber },
          { label: 'Copy number', icon: 'content-copy', onPress: () => copyPhoneNumber(remote) },
          {
            label: 'Mark as unread',
            icon: 'message-badge-outline',
            isHidden: !isInInbox,
            onPress: onMarkUnread,
          },
          {
            label: 'Opt out of texts',
            icon: 'message-off-outline',
            isDestructive: true,
            isHidden: !isLineInService || conversation.isOptedOut || !conversation.canReply,
            onPress: confirmOptOut,
          },
          {
            label: 'Mark spam',
            icon: 'cancel',
            isDestructive: true,
            isHidden: isSpam,
            onPress: () => markSpam({ name, remotes: [remote] }),
          },
        ]}
      />
      <AssignSheet
        conversation={conversation}
        visible={isAssignSheetOpen}
        onClose={() => setIsAssignSheetOpen(false)}
      />
    </>
  );
}
