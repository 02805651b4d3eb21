import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ActionSheet } from '@/src/shared/feedback/ActionSheet';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { IconButton } from '@/src/shared/ui/IconButton';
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
  const picker = usePhotoPicker({ remainingCount, onAdd });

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
          <ActivityIndicator accessibilityLabel="Adding photos" color={colors.primary} />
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
      <ActionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Add photos"
        subtitle={
          remainingCount < MAX_PHOTO_COUNT
            ? `Room for ${remainingCount} more in this text`
            : `Up to ${MAX_PHOTO_COUNT} in one text`
        }
        actions={[
          {
            label: 'Take a photo',
            icon: 'camera-outline',
            opensSheet: true,
            onPress: () => openPicker('camera'),
          },
          {
            label: 'Choose from library',
            icon: 'image-multiple-outline',
            opensSheet: true,
            onPress: () => openPicker('library'),
          },
        ]}
      />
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
