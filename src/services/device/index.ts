import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import type { FileService, Services } from '../types';
import { createNotificationService } from './notifications';
import { createPermission } from './permission';
import { secureTokenStorage } from './token-storage';
import { unavailableBillingService, unavailableVoiceClient } from './unavailable';

const fileService: FileService = {
  async appendFile(formData, fieldName, file) {
    // React Native's FormData streams a `{uri, name, type}` part from disk; the DOM types omit it.
    formData.append(fieldName, file as unknown as Blob);
  },
};

export function createDeviceServices(): Services {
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
  };
}
