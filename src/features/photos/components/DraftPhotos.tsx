import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useServices } from '@/src/services';
import { Icon } from '@/src/shared/ui/Icon';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, radius, sizes, spacing } from '@/src/theme';

import type { LocalPhoto } from '../lib/local-photo';

const THUMBNAIL_SIZE = 80;

interface DraftPhotosProps {
  photos: LocalPhoto[];
  /** Called after the photo's file is deleted. */
  onRemove: (photo: LocalPhoto) => void;
}

export function DraftPhotos({ photos, onRemove }: DraftPhotosProps): ReactElement | null {
  const styles = useStyles();
  const { photoStorage } = useServices();
  if (photos.length === 0) return null;

  function removePhoto(photo: LocalPhoto): void {
    photoStorage.deletePhoto(photo.path);
    onRemove(photo);
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {photos.map((photo, index) => (
        <View key={photo.path}>
          <Image
            accessibilityLabel={`Photo ${index + 1} to send`}
            source={{ uri: photoStorage.getPhotoUri(photo.path) }}
            style={styles.thumbnail}
          />
          <Touchable
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => removePhoto(photo)}
            style={styles.removeButton}
          >
            <View style={styles.removeBadge}>
              <Icon name="close" size={16} color="onBrand" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexGrow: 0 },
  row: { gap: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.tile,
    backgroundColor: colors.border,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radius.round, backgroundColor: colors.scrim },
}));
