import type {
  FileService,
  NotificationService,
  Permission,
  PermissionStatus,
  PushData,
  Services,
  TokenStorage,
} from '@/src/services';

import { createAddressBookService } from './address-book';
import { NOTIFICATION_TAP_EVENT, STORAGE_KEYS } from './controls';
import { DateTimePicker } from './DateTimePicker';
import { browserPhotoStorage } from './photo-storage';

const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(STORAGE_KEYS.sessionToken),
  setToken: async (token) => localStorage.setItem(STORAGE_KEYS.sessionToken, token),
  deleteToken: async () => localStorage.removeItem(STORAGE_KEYS.sessionToken),
  listUnrevokedTokens: async () =>
    JSON.parse(localStorage.getItem(STORAGE_KEYS.unrevokedTokens) ?? '[]'),
  setUnrevokedTokens: async (tokens) =>
    localStorage.setItem(STORAGE_KEYS.unrevokedTokens, JSON.stringify(tokens)),
};

/** Granted by default. The simulated user accepts every prompt and every visit to settings. */
function createPermission(storageKey: string): Permission {
  const getStatus = async (): Promise<PermissionStatus> =>
    (localStorage.getItem(storageKey) as PermissionStatus | null) ?? 'granted';

  return {
    getStatus,
    async request() {
      if ((await getStatus()) === 'requestable') localStorage.setItem(storageKey, 'granted');
      return getStatus();
    },
    async openSettings() {
      localStorage.setItem(storageKey, 'granted');
      // Returning from system settings brings the app back to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}

const notifications: NotificationService = {
  permission: createPermission(STORAGE_KEYS.notificationPermission),

  async getPushToken() {
    const pushToken =
      localStorage.getItem(STORAGE_KEYS.pushToken) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
    localStorage.setItem(STORAGE_KEYS.pushToken, pushToken);
    return pushToken;
  },

  addTapListener(listener) {
    const handleEvent = (event: Event): void => listener((event as CustomEvent<PushData>).detail);
    window.addEventListener(NOTIFICATION_TAP_EVENT, handleEvent);
    return () => window.removeEventListener(NOTIFICATION_TAP_EVENT, handleEvent);
  },

  // The browser presents no notifications and has no app icon.
  unregisterPushToken: () => Promise.resolve(),
  addIncomingCallListener: () => () => {},
  dismissCallNotifications: () => Promise.resolve(),
  setVisibleConversation: () => {},
  listNotifiedConversationIds: () => Promise.resolve([]),
  dismissConversationNotifications: () => Promise.resolve(),
  dismissAllNotifications: () => Promise.resolve(),
  setBadgeCount: () => Promise.resolve(),
};

const files: FileService = {
  async appendFile(formData, fieldName, { uri, name }) {
    const response = await fetch(uri);
    formData.append(fieldName, await response.blob(), name);
  },
  // A download stands in for the share sheet.
  async shareFile(url, fileName) {
    const href = URL.createObjectURL(await (await fetch(url)).blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};

export const browserServices: Omit<Services, 'voiceClient' | 'billing'> = {
  tokenStorage,
  notifications,
  microphonePermission: createPermission(STORAGE_KEYS.microphonePermission),
  files,
  addressBook: createAddressBookService(createPermission(STORAGE_KEYS.contactsPermission)),
  cameraPermission: createPermission(STORAGE_KEYS.cameraPermission),
  photoStorage: browserPhotoStorage,
  DateTimePicker,
};
