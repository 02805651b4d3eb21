import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Sheet } from '@/src/shared/feedback/Sheet';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { IconButton } from '@/src/shared/ui/IconButton';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';
import { createStyleHook, radius, sizes, useColors } from '@/src/theme';

import { PHOTO_LIMIT_MESSAGE, usePhotoPicker, type PhotoSource } from '../hooks/usePhotoPicker';
import { MAX_PHOTO_COUNT, type LocalPhoto } from '../lib/local-photo';

interface PhotoButtonProps {
  /** How many more photos the text can take. */
  remainingCount: number;
  onAdd: (photos: LocalPhoto[]) => void;
}

export function PhotoButton({ remainingCount, onAdd }: PhotoButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  // The sheet stays open beneath the picker: iOS presents nothing from a modal that is closing.
  const picker = usePhotoPicker({ remainingCount, onAdd, onPickerClose: closeSheet });

  function openSheet(): void {
    if (remainingCount > 0) setIsSheetOpen(true);
    else showToast(PHOTO_LIMIT_MESSAGE, { tone: 'info' });
  }

  function openPicker(source: PhotoSource): void {
    if (!picker.isPending) picker.mutate(source);
  }

  return (
    <>
      {picker.isPending ? (
        <View style={styles.button}>
          <ActivityIndicator aria-label="Adding photos" color={colors.primary} />
        </View>
      ) : (
        <IconButton
          icon="image-outline"
          label="Add photos"
          color="primary"
          onPress={openSheet}
          style={styles.button}
        />
      )}
      <Sheet
        visible={isSheetOpen}
        onClose={closeSheet}
        title="Add photos"
        subtitle={
          remainingCount < MAX_PHOTO_COUNT
            ? `Room for ${remainingCount} more in this text`
            : `Up to ${MAX_PHOTO_COUNT} in one text`
        }
      >
        <ListGroup>
          <ListRow
            leading={<IconTile icon="camera-outline" />}
            title="Take a photo"
            onPress={() => openPicker('camera')}
          />
          <ListRow
            leading={<IconTile icon="image-multiple-outline" />}
            title="Choose from library"
            onPress={() => openPicker('library')}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
}));
