import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/shared/feedback/Banner';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { useCopyText } from '@/src/shared/hooks/useCopyText';
import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { removeChange, useMemoQueueStore, type RejectedChange } from '../lib/queue-store';

const FAILURE_LABELS: Record<RejectedChange['kind'], string> = {
  create: 'Not saved',
  update: 'Edit not saved',
  delete: 'Not deleted',
};

/** Shows on every screen, since the contact of a rejected change may no longer exist. */
export function RejectedMemosBar(): ReactElement | null {
  const changes = useMemoQueueStore((state) => state.rejected);
  const isScreenFocused = useIsScreenFocused();
  return changes.length > 0 && isScreenFocused ? <RejectedChanges changes={changes} /> : null;
}

function RejectedChanges({ changes }: { changes: RejectedChange[] }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        variant="bar"
        tone="error"
        message={
          changes.length === 1 ? 'A memo wasn’t saved.' : `${changes.length} memos weren’t saved.`
        }
        action={{ label: 'Review', onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Unsaved memos"
        subtitle="Kept here until you discard them."
      >
        {changes.map((change) => (
          <RejectedChangeCard key={change.operationId} change={change} />
        ))}
      </Sheet>
    </>
  );
}

function RejectedChangeCard({ change }: { change: RejectedChange }): ReactElement {
  const confirm = useConfirm();
  const copyText = useCopyText('Memo');

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this text?',
      message: 'Copy it first if you still need it.',
      confirmLabel: 'Yes, discard',
      destructive: true,
    });
    if (isConfirmed) removeChange(change.operationId);
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="rowTitle">{change.partyName}</Text>
        <Text variant="detail" color="error">
          {`${FAILURE_LABELS[change.kind]}. ${change.reason}`}
        </Text>
      </View>
      <Text variant="message" selectable>
        {change.memo.text}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Copy text"
          icon="content-copy"
          variant="tonal"
          size="small"
          onPress={() => copyText(change.memo.text)}
        />
        <Button
          label="Discard"
          variant="text"
          size="small"
          color="error"
          onPress={confirmDiscard}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
