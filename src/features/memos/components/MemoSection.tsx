import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Memo } from '@/src/api/memos';
import { isQueryOffline } from '@/src/shared/components/QueryContent';
import { Banner } from '@/src/shared/feedback/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Section } from '@/src/shared/ui/Section';
import { spacing } from '@/src/theme';

import { useMemos } from '../hooks/useMemos';
import { useHasDraft } from '../lib/draft-store';
import type { MemoSubject } from '../lib/memo-subject';
import { MemoCard } from './MemoCard';
import { MemoEditor } from './MemoEditor';

const COLLAPSED_MEMO_COUNT = 3;

export function MemoSection({ subject }: { subject: MemoSubject }): ReactElement {
  const { memos, query } = useMemos(subject);
  const hasDraft = useHasDraft(subject.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const [editor, setEditor] = useState<{ visible: boolean; memo?: Memo }>({ visible: false });
  const shownMemos = isExpanded ? memos : memos.slice(0, COLLAPSED_MEMO_COUNT);
  const hasHiddenMemos = shownMemos.length < memos.length;
  const isOffline = isQueryOffline(query);
  const reloadAction = { label: 'Reload memos', onPress: () => query.refetch() };

  return (
    <Section label="Memos">
      <View style={styles.list}>
        {shownMemos.map((memo) => (
          <MemoCard key={memo.id} memo={memo} onEdit={() => setEditor({ visible: true, memo })} />
        ))}
        {!query.data && isOffline && (
          <Banner
            tone="primary"
            icon="cloud-off-outline"
            message="Earlier memos load when you’re back online. You can still add one."
            action={query.isPaused ? undefined : reloadAction}
          />
        )}
        {!query.data && !isOffline && query.isError && (
          <Banner message="We couldn’t load the memos." action={reloadAction} />
        )}
        {(hasHiddenMemos || query.hasNextPage) && (
          <Button
            label="Show older memos"
            variant="text"
            size="small"
            loading={query.isFetchingNextPage}
            onPress={() => (hasHiddenMemos ? setIsExpanded(true) : query.fetchNextPage())}
          />
        )}
        <Button
          label={hasDraft ? 'Finish your memo' : 'Add memo'}
          icon={hasDraft ? 'pencil-outline' : 'plus'}
          variant="tonal"
          onPress={() => setEditor({ visible: true })}
        />
      </View>
      <MemoEditor
        {...editor}
        subject={subject}
        onClose={() => setEditor({ ...editor, visible: false })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
