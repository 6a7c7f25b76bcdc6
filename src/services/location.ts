import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { MS_PER_HOUR } from '@/constants/time';
import type { LatLng } from '@/domain/geo/distance';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export type PositionResult =
  | { status: 'found'; position: LatLng; accuracyM: number | null; isLastKnown: boolean }
  | { status: 'servicesOff' | 'unavailable' };

type SettingsPage = 'permission' | 'services';

export interface LocationService {
  /** Reads the permission without prompting. */
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Settles within `POSITION_TIMEOUT_MS`, plus the time to read the last known position. */
  getPosition: () => Promise<PositionResult>;
  /** Opens the system settings for the app's permission, or for the device's location switch. */
  openSettings: (page: SettingsPage) => Promise<void>;
}

export const POSITION_TIMEOUT_MS = 10_000;
const MAX_LAST_KNOWN_AGE_MS = MS_PER_HOUR;

/** Resolves to null on failure or timeout; the request may never settle (expo/expo#39851). */
function getCurrentPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function getPosition(): Promise<PositionResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesOff' };
  const current = await getCurrentPosition();
  const location =
    current ?? (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS }));
  if (!location) return { status: 'unavailable' };
  const { latitude, longitude, accuracy } = location.coords;
  return {
    status: 'found',
    position: { lat: latitude, lng: longitude },
    accuracyM: accuracy,
    isLastKnown: current === null,
  };
}

/** iOS lets an app open only its own page. */
function openSettings(page: SettingsPage): Promise<void> {
  return page === 'services' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export const deviceLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getPosition,
  openSettings,
};
