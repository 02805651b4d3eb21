import { Linking, Platform } from 'react-native';

import { openStoreSubscriptions } from './store-links';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.app' } } }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'number_slot_2', 'https://apps.apple.com/account/subscriptions'],
  ['android', undefined, 'https://play.google.com/store/account/subscriptions'],
  [
    'android',
    'number_slot_2',
    'https://play.google.com/store/account/subscriptions?sku=number_slot_2&package=com.example.app',
  ],
])('on %s, sku=%s opens its store page', async (platform, sku, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await openStoreSubscriptions(sku);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
