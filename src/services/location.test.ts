import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { deviceLocation, POSITION_TIMEOUT_MS } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

jest.mock('react-native', () => ({
  Platform: {},
  Linking: { openSettings: jest.fn(), sendIntent: jest.fn() },
}));

const location = { coords: { latitude: 25.456, longitude: 78.536, accuracy: 12 } };
const found = { status: 'found', position: { lat: 25.456, lng: 78.536 }, accuracyM: 12 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('returns the current position with its accuracy', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(location);

  expect(await deviceLocation.getPosition()).toEqual({ ...found, isLastKnown: false });
});

test('a request that never settles falls back to the last known position', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  Location.getLastKnownPositionAsync.mockResolvedValue(location);

  const result = deviceLocation.getPosition();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ ...found, isLastKnown: true });
});

test('a failed request without a last known position is unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('No fix'));

  expect(await deviceLocation.getPosition()).toEqual({ status: 'unavailable' });
});

test('reports that location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await deviceLocation.getPosition()).toEqual({ status: 'servicesOff' });
});

test.each([
  ['android', 'services', 'sendIntent'],
  ['android', 'permission', 'openSettings'],
  ['ios', 'services', 'openSettings'],
])('on %s the %s settings open through %s', async (platform, page, method) => {
  Platform.OS = platform;

  await deviceLocation.openSettings(page);

  expect(Linking[method]).toHaveBeenCalledTimes(1);
});
