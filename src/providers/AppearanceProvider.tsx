import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { fontAssets, useColors, useColorSchemeName } from '@/src/theme';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts load, and applies the theme to the system's views. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement | null {
  const colors = useColors();
  const isDark = useColorSchemeName() === 'dark';
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  if (!isReady) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, background, surface, text, border } = colors;
  const navigationColors = {
    ...baseTheme.colors,
    primary,
    background,
    card: surface,
    text,
    border,
  };

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
