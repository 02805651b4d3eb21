import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '../types';

const UNSAFE_NAME_CHARACTERS = /[^\p{L}\p{N} ._-]|^\./gu;

export const fileService: FileService = {
  async appendFile(formData, fieldName, file) {
    // React Native's FormData streams a `{uri, name, type}` part from disk; the DOM types omit it.
    formData.append(fieldName, file as unknown as Blob);
  },
  async shareFile(url, fileName) {
    // The sender chose `fileName`, so it may contain a path.
    const destination = new File(Paths.cache, fileName.replace(UNSAFE_NAME_CHARACTERS, '_'));
    const file = await File.downloadFileAsync(url, destination, { idempotent: true });
    await shareAsync(file.uri);
  },
};
