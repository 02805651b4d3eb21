import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/src/shared/hooks/useNow';
import { useCurrentMember, useIsOwner } from '@/src/shared/hooks/useSession';
import { formatTimeOrDay } from '@/src/shared/lib/date-time';
import { Badge } from '@/src/shared/ui/Badge';
import { Card } from '@/src/shared/ui/Card';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import type { ListedMemo } from '../lib/memo-list';
import { describeAuthor } from '../lib/memo-subject';

export function MemoCard({ memo, onEdit }: { memo: ListedMemo; onEdit: () => void }): ReactElement {
  const now = useNow();
  const memberId = useCurrentMember().id;
  const canEdit = useIsOwner() || memo.authorId === memberId;
  const captionParts = [describeAuthor(memo), formatTimeOrDay(memo.createdAt, now)];
  if (memo.editedAt) captionParts.push('Edited');

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <Text variant="message" selectable>
          {memo.text}
        </Text>
        <View style={styles.caption}>
          <Text variant="detail" color="textSecondary">
            {captionParts.join(' · ')}
          </Text>
          {memo.isPending && <Badge tone="warning" icon="clock-outline" label="Waiting to sync" />}
        </View>
      </View>
      {canEdit && (
        <IconButton
          icon="pencil-outline"
          label="Edit memo"
          color="textSecondary"
          onPress={onEdit}
          style={styles.editButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, gap: spacing.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  editButton: { marginTop: -spacing.md, marginEnd: -spacing.md },
});
