import { Appearance } from 'react-native';

import { useThemeStore } from '@/src/stores/theme-store';

/** Applies the theme preference to the system's own views, such as the keyboard and pickers. */
export function syncNativeAppearance(): void {
  useThemeStore.subscribe(({ preference }) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  );
}
