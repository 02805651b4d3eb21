import './intl-polyfills';

import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { Services } from '../types';
import { addressBookService } from './address-book';
import { syncNativeAppearance } from './appearance';
import { fileService } from './files';
import { createNotificationService } from './notifications';
import { createPermission } from './permission';
import { filePhotoStorage } from './photo-storage';
import { secureTokenStorage } from './token-storage';
import { unavailableBillingService, unavailableVoiceClient } from './unavailable';

export function createDeviceServices(): Omit<Services, 'DateTimePicker'> {
  syncNativeAppearance();
  return {
    tokenStorage: secureTokenStorage,
    notifications: createNotificationService(),
    microphonePermission: createPermission(
      getRecordingPermissionsAsync,
      requestRecordingPermissionsAsync,
    ),
    voiceClient: unavailableVoiceClient,
    billing: unavailableBillingService,
    files: fileService,
    addressBook: addressBookService,
    cameraPermission: createPermission(getCameraPermissionsAsync, requestCameraPermissionsAsync),
    photoStorage: filePhotoStorage,
  };
}
