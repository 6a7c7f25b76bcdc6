import type { RadiusM } from './types';
import type { LatLng } from '../geo/distance';

export const SCAN_RADII_M: readonly RadiusM[] = [500, 1000, 2000, 3000];

/** Where the map opens until the user or the device chooses a position: a Bengaluru high street. */
export const STARTING_PIN: LatLng = { lat: 12.974, lng: 77.64 };
