import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Call } from '@/src/api/types';
import { useNow } from '@/src/shared/hooks/useNow';
import { formatTimeOrDay } from '@/src/shared/lib/date-time';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { callColors, radius, spacing } from '@/src/theme';

import { useMemos } from '../hooks/useMemos';
import { describeAuthor } from '../lib/memo-subject';

/** The caller's latest memo, if there is one, in the colours of the call screens. */
export function LastMemo({ call }: { call: Call }): ReactElement | null {
  return call.contact && <LastContactMemo contactId={call.contact.id} />;
}

function LastContactMemo({ contactId }: { contactId: string }): ReactElement | null {
  const now = useNow();
  const [memo] = useMemos({ kind: 'contact', id: contactId }).memos;
  if (!memo) return null;

  return (
    <View accessible style={styles.card}>
      <View style={styles.heading}>
        <Icon name="note-text-outline" size={14} color="accent" />
        <Text variant="caption" weight="bold" color="accent" numberOfLines={1} style={styles.label}>
          {`Last memo · ${describeAuthor(memo)}, ${formatTimeOrDay(memo.createdAt, now)}`}
        </Text>
      </View>
      <Text color="onBrand" numberOfLines={3}>
        {memo.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    gap: spacing.xs,
    marginTop: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: callColors.control,
    backgroundColor: callColors.halo,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
