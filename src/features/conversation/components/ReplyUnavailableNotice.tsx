import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/src/shared/ui/IconTile';
import { Text } from '@/src/shared/ui/Text';
import { spacing, type Tone } from '@/src/theme';

import type { ReplyRestriction } from '../lib/reply-restriction';

const NOTICES: Record<ReplyRestriction, { title: string; message: string; tone: Tone }> = {
  numberReleased: {
    title: 'This number was released',
    message: 'You can read its history, but it can’t send texts or make calls.',
    tone: 'neutral',
  },
  numberPorting: {
    title: 'This number isn’t active yet',
    message: 'You can reply once it has moved to Deskbell and is paid for.',
    tone: 'warning',
  },
  numberSuspended: {
    title: 'This number is suspended',
    message: 'New texts still arrive. You can reply once its subscription is paid.',
    tone: 'error',
  },
  optedOut: {
    title: 'This customer opted out of texts',
    message: 'You can text them again once they text START. You can still call them.',
    tone: 'warning',
  },
  cannotReply: {
    title: 'You can’t reply to this sender',
    message: 'Deskbell can’t text short codes, sender names, or premium-rate and overseas numbers.',
    tone: 'neutral',
  },
};

export function ReplyUnavailableNotice({
  restriction,
}: {
  restriction: ReplyRestriction;
}): ReactElement {
  const { title, message, tone } = NOTICES[restriction];
  return (
    <View style={styles.notice}>
      <IconTile icon="message-off-outline" tone={tone} />
      <View style={styles.texts}>
        <Text weight="bold">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  texts: { flex: 1 },
});
