import { Appearance } from 'react-native';

import { useAppearanceStore } from '@/src/stores/appearance-store';

import { syncNativeAppearance } from './appearance';

beforeAll(syncNativeAppearance);

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the preference %s sets the native color scheme to %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  useAppearanceStore.getState().setPreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
