import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Call } from '@/src/api/types';
import { useCurrentLeg } from '@/src/features/live-call/hooks/useCurrentLeg';
import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { Button } from '@/src/shared/ui/Button';
import { Icon } from '@/src/shared/ui/Icon';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, spacing } from '@/src/theme';

import { removePrompt, useHasDraft, useMemoDraftStore } from '../lib/draft-store';
import { MemoSheet } from './MemoSheet';

const PROMPT_TIMEOUT_MS = 60_000;

/** A non-modal bar that offers a memo after a call. With a draft, it has no timeout. */
export function MemoPrompt(): ReactElement | null {
  const call = useMemoDraftStore((state) => state.promptedCalls[0]);
  const isOnCall = useCurrentLeg() !== undefined;
  const isScreenFocused = useIsScreenFocused();
  return call && isScreenFocused && !isOnCall ? <PromptBar key={call.id} call={call} /> : null;
}

function PromptBar({ call }: { call: Call }): ReactElement {
  const styles = useStyles();
  const hasDraft = useHasDraft(call.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    if (hasDraft || isSheetOpen) return;
    const timer = setTimeout(() => removePrompt(call.id), PROMPT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [call.id, hasDraft, isSheetOpen]);

  return (
    <View aria-live="polite" style={styles.bar}>
      <Icon name="note-edit-outline" size={20} color="primary" />
      <Text variant="detail" numberOfLines={2} style={styles.message}>
        {hasDraft
          ? `Unsaved memo about ${describeRemoteParty(call).name}`
          : 'Add a memo about that call?'}
      </Text>
      <Button
        label={hasDraft ? 'Finish' : 'Write'}
        aria-label={hasDraft ? 'Finish memo' : 'Write memo'}
        variant="text"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      {!hasDraft && (
        <IconButton
          icon="close"
          label="Skip memo"
          color="textSecondary"
          onPress={() => removePrompt(call.id)}
        />
      )}
      <MemoSheet call={call} visible={isSheetOpen} onClose={() => removePrompt(call.id)} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
    backgroundColor: colors.primaryContainer,
  },
  message: { flex: 1, marginStart: spacing.md, paddingVertical: spacing.sm },
}));
