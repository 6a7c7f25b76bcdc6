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
import { type ReactElement, useEffect } from 'react';

import { useAppStartup } from '@/hooks/useAppStartup';
import { useLoanTablesRefresh } from '@/hooks/useLoanTables';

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

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a back swipe can start anywhere by default, which competes with panning a map.
  fullScreenGestureEnabled: false,
};

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isStateLoaded = useAppStartup();
  useLoanTablesRefresh();
  const isReady = (areFontsLoaded || fontError !== null) && isStateLoaded;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <ToastHost />
    </AppProviders>
  );
}
