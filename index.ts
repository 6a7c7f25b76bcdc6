import '@expo/metro-runtime';

import { loadMapboxMap } from '@/components/map/mapbox/loadMapboxMap';
import { registerApp } from '@/registerApp';
import { storeBilling } from '@/services/billing';
import { deviceLocation } from '@/services/location';
import { devicePdfExporter } from '@/services/pdf';

registerApp({
  // app.config.ts stops a release build that lacks this address.
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  billing: storeBilling,
  location: deviceLocation,
  pdf: devicePdfExporter,
  TileMap: loadMapboxMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
});
