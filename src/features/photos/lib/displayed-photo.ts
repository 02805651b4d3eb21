import type { ImageSource } from 'expo-image';

import type { Attachment } from '@/src/api/attachments';
import type { PhotoStorage } from '@/src/services';

import type { LocalPhoto } from './local-photo';

export interface DisplayedPhoto {
  key: string;
  aspectRatio: number;
  thumbnail: ImageSource;
  original: ImageSource;
  /** Null until the photo is on the server. */
  downloadUrl: string | null;
}

export function isLocalPhoto(item: Attachment | LocalPhoto): item is LocalPhoto {
  return 'path' in item;
}

/** Returns null for an attachment that is not a photo. */
export function getDisplayedPhoto(
  item: Attachment | LocalPhoto,
  photoStorage: PhotoStorage,
): DisplayedPhoto | null {
  if (!item.width || !item.height) return null;
  const aspectRatio = item.width / item.height;

  if (isLocalPhoto(item)) {
    const source = { uri: photoStorage.getPhotoUri(item.path) };
    return { key: item.path, aspectRatio, thumbnail: source, original: source, downloadUrl: null };
  }
  if (!item.url || !item.thumbnailUrl) return null;
  // Signed URLs change every hour, so the image cache is keyed by the attachment's id.
  return {
    key: item.id,
    aspectRatio,
    thumbnail: { uri: item.thumbnailUrl, cacheKey: `${item.id}.thumbnail` },
    original: { uri: item.url, cacheKey: item.id },
    downloadUrl: item.url,
  };
}
