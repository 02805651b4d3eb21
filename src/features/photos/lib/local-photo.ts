import { createAttachment, type Attachment } from '@/src/api/attachments';
import type { Services } from '@/src/services';

export const MAX_PHOTO_COUNT = 5;

/** A resized JPEG in `PhotoStorage`. The value is JSON-serializable. */
export interface LocalPhoto {
  /** Unique, and relative to `PhotoStorage`. */
  path: string;
  width: number;
  height: number;
}

export async function uploadPhoto(
  { files, photoStorage }: Services,
  photo: LocalPhoto,
): Promise<Attachment> {
  const body = new FormData();
  const uri = photoStorage.getPhotoUri(photo.path);
  await files.appendFile(body, 'photo', { uri, name: 'photo.jpg', type: 'image/jpeg' });
  return createAttachment(body);
}

/** Call once the text that holds `photos` is sent or deleted. */
export function deletePhotos({ photoStorage }: Services, photos: LocalPhoto[]): void {
  photos.forEach((photo) => photoStorage.deletePhoto(photo.path));
}
