import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoStorage } from '../types';

// The system may purge the cache directory, which would lose the photos of a draft.
const getRootDirectory = (): Directory => new Directory(Paths.document, 'photos');

export const filePhotoStorage: PhotoStorage = {
  async savePhoto(userId, temporaryUri) {
    const path = `${userId}/${randomUUID()}.jpg`;
    new Directory(getRootDirectory(), userId).create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(new File(getRootDirectory(), path));
    return path;
  },
  getPhotoUri: (path) => new File(getRootDirectory(), path).uri,
  deletePhoto(path) {
    const file = new File(getRootDirectory(), path);
    if (file.exists) file.delete();
  },
  deleteUserPhotos(userId) {
    const directory = new Directory(getRootDirectory(), userId);
    if (directory.exists) directory.delete();
    void Image.clearDiskCache();
  },
};
