import { Appearance } from 'react-native';

import { useAppearanceStore } from '@/src/stores/appearance-store';

/** Applies the theme preference to the system's own views, such as the keyboard and pickers. */
export function syncNativeAppearance(): void {
  useAppearanceStore.subscribe(({ preference }) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  );
}
