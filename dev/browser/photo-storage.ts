import type { PhotoStorage } from '@/src/services';

const KEY_PREFIX = 'deskbell.photo.';

async function readDataUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Stores data URLs, because an object URL does not survive a reload. */
export const browserPhotoStorage: PhotoStorage = {
  async savePhoto(userId, temporaryUri) {
    const path = `${userId}/${crypto.randomUUID()}.jpg`;
    localStorage.setItem(KEY_PREFIX + path, await readDataUrl(temporaryUri));
    return path;
  },
  getPhotoUri: (path) => localStorage.getItem(KEY_PREFIX + path) ?? '',
  deletePhoto: (path) => localStorage.removeItem(KEY_PREFIX + path),
  deleteUserPhotos(userId) {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX + userId));
    keys.forEach((key) => localStorage.removeItem(key));
  },
};
