import type { LocationService } from '@/services/location';

/** By default, a device that has never been asked for its location and refuses when it is. */
export function createFakeLocation(overrides: Partial<LocationService> = {}): LocationService {
  return {
    getPermission: async () => 'undetermined',
    requestPermission: async () => 'denied',
    getPosition: async () => ({ status: 'unavailable' }),
    openSettings: async () => {},
    ...overrides,
  };
}
