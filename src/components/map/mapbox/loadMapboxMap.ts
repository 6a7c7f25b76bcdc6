import { NativeModules } from 'react-native';

import type { TileMap } from '../types';

/** Returns the Mapbox renderer, or null without `accessToken` or the native module (as in Expo Go). */
export function loadMapboxMap(accessToken: string | undefined): TileMap | null {
  if (!accessToken || !NativeModules.RNMBXModule) return null;
  // @rnmapbox/maps throws on import where its native module is missing, so it is loaded only here.
  const { createMapboxMap }: typeof import('./MapboxMap') = require('./MapboxMap');
  return createMapboxMap(accessToken);
}
