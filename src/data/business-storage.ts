import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Session } from '@/src/api/types';
import type { PhotoStorage } from '@/src/services';

import { deleteUserStorage, getStorageKey, openUserStorage } from './user-storage';

/** Deletes the user's saved lists, drafts, queued memos, unsent texts and their photos. */
export async function deleteUserData(userId: string, photoStorage: PhotoStorage): Promise<void> {
  await deleteUserStorage(userId);
  photoStorage.deleteUserPhotos(userId);
}

/**
 * Opens the user's storage for the business of `session`. What they saved in a business that they
 * have since left is deleted first, so that it is never shown or sent in another.
 */
export async function openBusinessStorage(
  { userId, business }: Session,
  photoStorage: PhotoStorage,
  signal?: AbortSignal,
): Promise<void> {
  const businessIdKey = getStorageKey(userId, 'business-id');
  // Items that were saved without a business id belong to the user's current business.
  const savedBusinessId = (await AsyncStorage.getItem(businessIdKey)) ?? business?.id;
  if (signal?.aborted) return;
  if (!business || savedBusinessId !== business.id) await deleteUserData(userId, photoStorage);
  if (business) await AsyncStorage.setItem(businessIdKey, business.id);
  await openUserStorage(userId, signal);
}
