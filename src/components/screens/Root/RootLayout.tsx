import '@/global.css';

import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { Geist_800ExtraBold } from '@expo-google-fonts/geist/800ExtraBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { type ReactElement, useEffect } from 'react';

import { useAppStartup } from '@/hooks/useAppStartup';
import { useLoanTablesRefresh } from '@/hooks/useLoanTables';
import { useColors, useIsDark } from '@/hooks/useTheme';
import { useSettingsStore } from '@/stores/useSettingsStore';

import { AppProviders } from './AppProviders';
import { ToastHost } from './ToastHost';

const FONTS = {
  Fraunces_400Regular_Italic,
  Geist_400Regular,
  Geist_500Medium,
  Geist_600SemiBold,
  Geist_700Bold,
  Geist_800ExtraBold,
};

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isStateLoaded = useAppStartup();
  useLoanTablesRefresh();
  const isReady = (areFontsLoaded || fontError !== null) && isStateLoaded;
  const theme = useSettingsStore((state) => state.theme);
  const isDark = useIsDark();
  const colors = useColors();

  // The keyboard and system dialogs follow the native colour scheme.
  useEffect(() => colorScheme.set(theme), [theme]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      />
      <ToastHost />
    </AppProviders>
  );
}
