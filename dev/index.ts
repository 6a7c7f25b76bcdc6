/** The entry point of `npm run dev` on a phone. */
import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

import { loadMapboxMap } from '@/components/map/mapbox/loadMapboxMap';
import { registerApp } from '@/registerApp';
import { deviceLocation } from '@/services/location';
import { devicePdfExporter } from '@/services/pdf';

import { getDevApiUrl } from './apiUrl';
import { createFakeBilling } from './billing.fake';
import { BillingControl } from './BillingControl';

// Expo Go names the bundler in its manifest; a native debug build has only the bundle's URL.
const hostUri = Constants.expoConfig?.hostUri;
const bundlerUrl = hostUri
  ? `http://${hostUri}`
  : NativeModules.SourceCode.getConstants().scriptURL;

registerApp({
  apiUrl: getDevApiUrl(bundlerUrl),
  billing: createFakeBilling(),
  location: deviceLocation,
  pdf: devicePdfExporter,
  TileMap: loadMapboxMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  SettingsFooter: BillingControl,
});
