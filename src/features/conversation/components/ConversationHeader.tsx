import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Conversation } from '@/src/api/conversations';
import { AssignSheet } from '@/src/features/inbox/components/AssignSheet';
import { useDoneActions } from '@/src/features/inbox/hooks/useDoneActions';
import { useRowLabels } from '@/src/features/inbox/hooks/useRowLabels';
import { SpamConversationBanner } from '@/src/features/spam/components/SpamConversationBanner';
import { useSpamActions } from '@/src/features/spam/hooks/useSpamActions';
import { RemotePartyAvatar } from '@/src/shared/components/RemotePartyAvatar';
import { ActionSheet } from '@/src/shared/feedback/ActionSheet';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useCopyPhoneNumber } from '@/src/shared/hooks/useCopyPhoneNumber';
import { useIsNarrowScreen } from '@/src/shared/hooks/useIsNarrowScreen';
import { ScreenBanners } from '@/src/shared/layout/ScreenBanners';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, maxFontScale, sizes, spacing } from '@/src/theme';

import type { ConversationActions } from '../hooks/useConversationActions';
import { useHasTeammates } from '../hooks/useHasTeammates';

const AVATAR_SIZE = 40;

interface ConversationHeaderProps {
  conversation: Conversation;
  lineLabel: string;
  /** False for a business number that was released or is still being ported. */
  isLineInService: boolean;
  actions: ConversationActions;
  onMarkUnread: () => void;
}

export function ConversationHeader({
  conversation,
  lineLabel,
  isLineInService,
  actions,
  onMarkUnread,
}: ConversationHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  const copyPhoneNumber = useCopyPhoneNumber();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isAssignSheetOpen, setIsAssignSheetOpen] = useState(false);
  const { markDone, reopen } = useDoneActions();
  const { markSpam, unblockRemotes } = useSpamActions();
  const hasTeammates = useHasTeammates();
  // On a narrow screen, the name needs the avatar's space.
  const hasAvatar = !useIsNarrowScreen();
  const { contact, remote, isDone, isSpam, assigneeId } = conversation;
  const assigneeName = useRowLabels().getMemberName(assigneeId);
  const isInInbox = conversation.lastActivityAt !== null;
  const { name, detail, phoneNumber } = describeRemoteParty(conversation);
  const contactLabel = contact ? 'View contact' : 'Add to contacts';

  function openContact(): void {
    if (contact) router.push(`/contacts/${contact.id}`);
    else router.push({ pathname: '/contacts/new', params: { phone: remote } });
  }

  async function confirmOptOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Stop texting this customer?',
      message: `Nobody on your team can text ${name} again until they text START. You can still call them.`,
      confirmLabel: 'Opt out',
      destructive: true,
    });
    if (isConfirmed) actions.optOut();
  }

  return (
    <>
      <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton icon="arrow-left" label="Back" onPress={navigateBack} />
        <Touchable
          accessibilityHint={contactLabel}
          disabled={!phoneNumber}
          onPress={openContact}
          style={styles.identity}
        >
          {hasAvatar && <RemotePartyAvatar source={conversation} size={AVATAR_SIZE} />}
          <View style={styles.texts}>
            <Text
              role="heading"
              variant="rowTitle"
              weight="bold"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {name}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {assigneeName ? `${lineLabel} · ${assigneeName}` : lineLabel}
            </Text>
          </View>
        </Touchable>
        {phoneNumber && isLineInService && (
          <IconButton
            icon="phone-outline"
            label="Call"
            color="primary"
            onPress={() => actions.placeCall(phoneNumber)}
          />
        )}
        {isInInbox && (
          <IconButton
            icon={isDone ? 'check-circle' : 'check-circle-outline'}
            label={isDone ? 'Reopen' : 'Mark done'}
            color={isDone ? 'success' : 'primary'}
            onPress={() => (isDone ? reopen(conversation) : markDone(conversation))}
          />
        )}
        <IconButton
          icon="dots-vertical"
          label="More options"
          color="primary"
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <ScreenBanners />
      {isSpam && (
        <SpamConversationBanner onUnblock={() => unblockRemotes({ name, remotes: [remote] })} />
      )}
      <ActionSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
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
          {
            label: contactLabel,
            icon: contact ? 'account-outline' : 'account-plus-outline',
            isHidden: !phoneNumber,
            onPress: openContact,
          },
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

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  identity: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
}));
