import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Conversation } from '@/src/api/conversations';
import { useDoneActions } from '@/src/features/inbox/hooks/useDoneActions';
import { useRowLabels } from '@/src/features/inbox/hooks/useRowLabels';
import { SpamConversationBanner } from '@/src/features/spam/components/SpamConversationBanner';
import { useSpamActions } from '@/src/features/spam/hooks/useSpamActions';
import { RemotePartyAvatar } from '@/src/shared/components/RemotePartyAvatar';
import type { SheetAction } from '@/src/shared/feedback/ActionSheet';
import { useIsNarrowScreen } from '@/src/shared/hooks/useIsNarrowScreen';
import { ScreenBanners } from '@/src/shared/layout/ScreenBanners';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, maxFontScale, sizes, spacing } from '@/src/theme';

import type { ConversationActions } from '../hooks/useConversationActions';
import { ConversationMenu } from './ConversationMenu';

const AVATAR_SIZE = 40;

function buildContactAction({ contact, remote }: Conversation): SheetAction {
  return contact
    ? {
        label: 'View contact',
        icon: 'account-outline',
        onPress: () => router.push(`/contacts/${contact.id}`),
      }
    : {
        label: 'Add to contacts',
        icon: 'account-plus-outline',
        onPress: () => router.push({ pathname: '/contacts/new', params: { phone: remote } }),
      };
}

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
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { markDone, reopen } = useDoneActions();
  const { unblockRemotes } = useSpamActions();
  // On a narrow screen, the name needs the avatar's space.
  const hasAvatar = !useIsNarrowScreen();
  const { remote, isDone, isSpam, assigneeId } = conversation;
  const assigneeName = useRowLabels().getMemberName(assigneeId);
  const isInInbox = conversation.lastActivityAt !== null;
  const { name, phoneNumber } = describeRemoteParty(conversation);
  const contactAction = buildContactAction(conversation);

  return (
    <>
      <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton icon="arrow-left" label="Back" onPress={navigateBack} />
        <Touchable
          accessibilityHint={contactAction.label}
          disabled={!phoneNumber}
          onPress={contactAction.onPress}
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
      <ConversationMenu
        conversation={conversation}
        isLineInService={isLineInService}
        contactAction={contactAction}
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onMarkUnread={onMarkUnread}
        onOptOut={actions.optOut}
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
