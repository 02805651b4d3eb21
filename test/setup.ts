import 'react-native-gesture-handler/jestSetup';
// Loaded before fake timers, because TZDate copies its methods from the real Date.
import '@date-fns/tz';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { closeUserStorage } from '@/src/data/user-storage';
import { useConnectionStore } from '@/src/stores/connection-store';
import { useSessionStore } from '@/src/stores/session-store';

import { fakeServer } from './fake-server';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => require('./fake-audio'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('socket.io-client', () => require('./fake-socket'));

beforeEach(async () => {
  closeUserStorage();
  await AsyncStorage.clear();
  fakeServer.reset();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
});
