import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Attachment } from '@/src/api/attachments';
import { useServices } from '@/src/services';
import { radius } from '@/src/theme';

import { getTileSize, TILE_GAP } from '../lib/attachment-layout';
import { getDisplayedPhoto, isLocalPhoto } from '../lib/displayed-photo';
import type { LocalPhoto } from '../lib/local-photo';
import { FileAttachment } from './FileAttachment';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

const MAX_WIDTH = 264;
const WINDOW_WIDTH_FRACTION = 0.7;

interface MessageAttachmentsProps {
  attachments: readonly (Attachment | LocalPhoto)[];
  onLongPress?: () => void;
}

/** Draws its own rounded shapes, so it belongs above a message's bubble rather than inside it. */
export function MessageAttachments({
  attachments,
  onLongPress,
}: MessageAttachmentsProps): ReactElement | null {
  const { photoStorage } = useServices();
  const { width: windowWidth } = useWindowDimensions();
  // A key rather than an index, so that a recycled list row never shows another message's photo.
  const [openPhotoKey, setOpenPhotoKey] = useState<string | null>(null);
  if (attachments.length === 0) return null;

  // An even width gives whole-pixel columns.
  const width = Math.min(MAX_WIDTH, 2 * Math.floor((windowWidth * WINDOW_WIDTH_FRACTION) / 2));
  const photos = attachments.flatMap((item) => getDisplayedPhoto(item, photoStorage) ?? []);
  const files = attachments.flatMap((item) =>
    isLocalPhoto(item) || item.state === 'photo' ? [] : item,
  );
  const openIndex = photos.findIndex((photo) => photo.key === openPhotoKey);

  return (
    <View style={[styles.stack, { width }]}>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.key}
              photo={photo}
              label={photos.length === 1 ? 'Photo' : `Photo ${index + 1} of ${photos.length}`}
              size={getTileSize({
                aspectRatio: photo.aspectRatio,
                index,
                photoCount: photos.length,
                gridWidth: width,
              })}
              onPress={() => setOpenPhotoKey(photo.key)}
              onLongPress={onLongPress}
            />
          ))}
        </View>
      )}
      {files.map((file) => (
        <FileAttachment key={file.id} attachment={file} onLongPress={onLongPress} />
      ))}
      {openIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenPhotoKey(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: TILE_GAP },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: TILE_GAP,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
});
