import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DraftPhotos, MAX_PHOTO_COUNT, PhotoButton, type LocalPhoto } from '@/src/features/photos';
import { playTapHaptic } from '@/src/shared/lib/haptics';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, spacing } from '@/src/theme';

import {
  EMPTY_DRAFT,
  getDraft,
  isDraftEmpty,
  updateDraft,
  useDraft,
  type Draft,
} from '../lib/draft-store';
import { addOutboxText } from '../lib/outbox-store';
import { describeTextLength, measureText } from '../lib/text-length';
import { ComposerInput } from './ComposerInput';

function isSendable(draft: Draft): boolean {
  return !isDraftEmpty(draft) && measureText(draft.text).remainingLength >= 0;
}

interface ComposerProps {
  conversationId: string;
  lineLabel: string;
  onSend: () => void;
}

/** The only component of the screen that subscribes to the draft, so typing re-renders no row. */
export function Composer({ conversationId, lineLabel, onSend }: ComposerProps): ReactElement {
  const styles = useStyles();
  const draft = useDraft(conversationId);
  const textLength = measureText(draft.text);
  const lengthDescription = describeTextLength(textLength);
  const isTooLong = textLength.remainingLength < 0;
  const canSend = isSendable(draft);

  function updatePhotos(update: (photos: LocalPhoto[]) => LocalPhoto[]): void {
    updateDraft(conversationId, { photos: update(getDraft(conversationId).photos) });
  }

  function sendDraft(): void {
    // A second tap before the next render finds the store's draft already empty.
    const currentDraft = getDraft(conversationId);
    if (!isSendable(currentDraft)) return;
    addOutboxText(conversationId, currentDraft);
    updateDraft(conversationId, EMPTY_DRAFT);
    playTapHaptic();
    onSend();
  }

  return (
    <View style={styles.composer}>
      <DraftPhotos
        photos={draft.photos}
        onRemove={(photo) =>
          updatePhotos((photos) => photos.filter(({ path }) => path !== photo.path))
        }
      />
      {lengthDescription && (
        <Text
          role={isTooLong ? 'alert' : undefined}
          variant="caption"
          color={isTooLong ? 'error' : 'textSecondary'}
          align="right"
          tabular
        >
          {lengthDescription}
        </Text>
      )}
      <View style={styles.controls}>
        <PhotoButton
          remainingCount={MAX_PHOTO_COUNT - draft.photos.length}
          onAdd={(addedPhotos) => updatePhotos((photos) => [...photos, ...addedPhotos])}
        />
        <ComposerInput
          value={draft.text}
          placeholder={`Text from ${lineLabel}`}
          onChangeText={(text) => updateDraft(conversationId, { text })}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label="Send"
          color={canSend ? 'onPrimary' : 'text'}
          disabled={!canSend}
          onPress={sendDraft}
          style={!canSend && styles.disabledSend}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The composer reaches past the footer's gutter, for a wider input.
  composer: { gap: spacing.sm, marginHorizontal: -spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  disabledSend: { backgroundColor: colors.border },
}));
