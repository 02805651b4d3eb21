import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/src/shared/ui/IconTile';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

const OPTED_OUT_NOTICE = {
  title: 'This customer opted out of texts',
  message: 'You can text them again once they text START. You can still call them.',
};
const CANNOT_REPLY_NOTICE = {
  title: 'You can’t reply to this sender',
  message: 'Deskbell can’t text short codes, sender names, or premium-rate and overseas numbers.',
};

export function ReplyUnavailableNotice({ isOptedOut }: { isOptedOut: boolean }): ReactElement {
  const { title, message } = isOptedOut ? OPTED_OUT_NOTICE : CANNOT_REPLY_NOTICE;
  return (
    <View style={styles.notice}>
      <IconTile icon="message-off-outline" tone={isOptedOut ? 'warning' : 'neutral'} />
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
