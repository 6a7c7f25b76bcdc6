import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';

import { useColors, useIsDark } from '@/hooks/useTheme';
import { useSettingsStore } from '@/stores/useSettingsStore';

/** Applies the theme to what the system and the navigators draw around the app's screens. */
export function NativeTheme({ children }: PropsWithChildren): ReactElement {
  const preference = useSettingsStore((state) => state.theme);
  const isDark = useIsDark();
  const { page } = useColors();

  // The keyboard and system dialogs follow the native colour scheme.
  useEffect(() => colorScheme.set(preference), [preference]);

  // The root view and the navigators' containers are visible during screen transitions.
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: page } };
  }, [isDark, page]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
