import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { useServices } from '@/src/services';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useSession } from '@/src/shared/hooks/useSession';
import { formatQuantity } from '@/src/shared/lib/quantity';

import { MAX_PHOTO_COUNT, type LocalPhoto } from '../lib/local-photo';
import { resizePhoto } from '../lib/resize-photo';

export type PhotoSource = 'camera' | 'library';

export const PHOTO_LIMIT_MESSAGE = `A text can have up to ${MAX_PHOTO_COUNT} photos.`;

const PICKER_ERROR_MESSAGES: Record<PhotoSource, string> = {
  camera: 'The camera couldn’t take a photo. Try again.',
  library: 'That photo couldn’t be opened. Choose another.',
};

interface PhotoPickerOptions {
  remainingCount: number;
  onAdd: (photos: LocalPhoto[]) => void;
}

/** The mutation presents the system's picker, then resizes and stores the chosen photos. */
export function usePhotoPicker({
  remainingCount,
  onAdd,
}: PhotoPickerOptions): UseMutationResult<void, Error, PhotoSource> {
  const { cameraPermission, photoStorage } = useServices();
  const { userId } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();

  async function ensureCameraPermission(): Promise<boolean> {
    if ((await cameraPermission.request()) === 'granted') return true;
    const shouldOpenSettings = await confirm({
      title: 'Allow camera access',
      message: 'Deskbell needs the camera to take a photo. Turn it on in Settings.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await cameraPermission.openSettings();
    return false;
  }

  async function storePhotos(uris: string[]): Promise<LocalPhoto[]> {
    const photos: LocalPhoto[] = [];
    // Sequential, because a decoded 48-megapixel photo takes about 200 MB.
    for (const uri of uris) {
      const photo = await storePhoto(uri).catch(() => null);
      if (photo) photos.push(photo);
    }
    return photos;
  }

  async function storePhoto(sourceUri: string): Promise<LocalPhoto> {
    const { uri, width, height } = await resizePhoto(sourceUri);
    return { path: await photoStorage.savePhoto(userId, uri), width, height };
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    if (source === 'camera' && !(await ensureCameraPermission())) return;
    // The system's library picker needs no permission.
    const { assets } = await (source === 'camera'
      ? launchCameraAsync()
      : launchImageLibraryAsync({
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: remainingCount,
        }));
    if (!assets) return;

    // Some Android pickers ignore `selectionLimit`.
    const uris = assets.slice(0, remainingCount).map((asset) => asset.uri);
    const photos = await storePhotos(uris);
    if (photos.length > 0) onAdd(photos);

    const failedCount = uris.length - photos.length;
    if (failedCount > 0) {
      const subject = formatQuantity(failedCount, 'photo');
      showToast(`${subject} couldn’t be read. Choose another.`, { tone: 'error' });
    } else if (assets.length > uris.length) {
      showToast(PHOTO_LIMIT_MESSAGE, { tone: 'info' });
    }
  }

  return useMutation({
    mutationFn: addPhotos,
    onError: (_error, source) => showToast(PICKER_ERROR_MESSAGES[source], { tone: 'error' }),
  });
}
