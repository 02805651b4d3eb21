import { createElement } from 'react';
import { View } from 'react-native';

export function createFakePermission(initialStatus = 'granted') {
  let status = initialStatus;
  return {
    getStatus: jest.fn(async () => status),
    request: jest.fn(async () => (status = status === 'blocked' ? 'blocked' : 'granted')),
    openSettings: jest.fn(async () => {}),
  };
}

/** Found by its label. `fireEvent(picker, 'change', date)` picks a date. */
function FakeDateTimePicker({ label, ...props }) {
  return createElement(View, { 'aria-label': label, ...props });
}

/** Every method is a Jest mock with a successful default. */
export function createFakeServices({ notificationStatus, microphoneStatus } = {}) {
  let storedToken = null;
  let unrevokedTokens = [];
  return {
    tokenStorage: {
      getToken: jest.fn(async () => storedToken),
      setToken: jest.fn(async (token) => {
        storedToken = token;
      }),
      deleteToken: jest.fn(async () => {
        storedToken = null;
      }),
      listUnrevokedTokens: jest.fn(async () => unrevokedTokens),
      setUnrevokedTokens: jest.fn(async (tokens) => {
        unrevokedTokens = tokens;
      }),
    },
    notifications: {
      permission: createFakePermission(notificationStatus),
      getPushToken: jest.fn(async () => 'ExponentPushToken[test]'),
      unregisterPushToken: jest.fn(async () => {}),
      addIncomingCallListener: jest.fn(() => () => {}),
      addTapListener: jest.fn(() => () => {}),
      dismissCallNotifications: jest.fn(async () => {}),
      setVisibleConversation: jest.fn(),
      listNotifiedConversationIds: jest.fn(async () => []),
      dismissConversationNotifications: jest.fn(async () => {}),
      dismissAllNotifications: jest.fn(async () => {}),
      setBadgeCount: jest.fn(async () => {}),
    },
    microphonePermission: createFakePermission(microphoneStatus),
    addressBook: {
      permission: createFakePermission(),
      readAddressBook: jest.fn(async () => ({ entries: [], isLimited: false })),
      extendAccess: jest.fn(async () => {}),
    },
    voiceClient: {
      connectLeg: jest.fn(async () => {}),
      disconnectLeg: jest.fn(async () => {}),
      setMuted: jest.fn(async () => {}),
      setAudioRoute: jest.fn(async () => {}),
      addMediaStateListener: jest.fn(() => () => {}),
    },
    billing: {
      purchaseSubscription: jest.fn(async (sku) => `${sku}:receipt:approve`),
      listUnverifiedReceipts: jest.fn(async () => []),
      finishReceipt: jest.fn(async () => {}),
      openSubscriptionManagement: jest.fn(async () => {}),
    },
    files: {
      appendFile: jest.fn(async (formData, fieldName, file) =>
        formData.append(fieldName, file.uri),
      ),
      shareFile: jest.fn(async () => {}),
    },
    cameraPermission: createFakePermission(),
    photoStorage: {
      savePhoto: jest.fn(async (userId, uri) => `${userId}/${uri.split('/').at(-1)}`),
      getPhotoUri: jest.fn((path) => `file:///photos/${path}`),
      deletePhoto: jest.fn(),
      deleteUserPhotos: jest.fn(),
    },
    DateTimePicker: FakeDateTimePicker,
  };
}
