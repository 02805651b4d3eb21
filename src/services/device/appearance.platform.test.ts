import { Appearance } from 'react-native';

import { useThemeStore } from '@/src/stores/theme-store';

import { syncNativeAppearance } from './appearance';

beforeAll(syncNativeAppearance);

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the preference %s sets the native color scheme to %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  useThemeStore.getState().setPreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
