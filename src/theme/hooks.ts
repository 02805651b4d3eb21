import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useAppearanceStore } from '@/src/stores/appearance-store';

import { colorSchemes, type Colors, type ColorSchemeName } from './colors';

/** Fixes the colour scheme of its descendants, regardless of the user's preference. */
export const ColorSchemeOverride = createContext<ColorSchemeName | null>(null);

export function useColorSchemeName(): ColorSchemeName {
  const override = use(ColorSchemeOverride);
  const preference = useAppearanceStore((state) => state.preference);
  const systemScheme = useColorScheme();
  if (override) return override;
  if (preference !== 'system') return preference;
  return systemScheme === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return colorSchemes[useColorSchemeName()];
}

/** Builds one StyleSheet per colour scheme and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(colorSchemes.light)),
    dark: StyleSheet.create(buildStyles(colorSchemes.dark)),
  };
  return function useStyles() {
    return styleSheets[useColorSchemeName()];
  };
}
