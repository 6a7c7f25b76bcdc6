export interface LatLng {
  lat: number;
  lng: number;
}

/** Metres east (`x`) and north (`y`) of an origin. */
export interface Offset {
  x: number;
  y: number;
}

export interface Projection {
  toOffset: (point: LatLng) => Offset;
  toLatLng: (offset: Offset) => LatLng;
  /** Straight-line metres from the origin. */
  getDistanceM: (point: LatLng) => number;
}

export const METRES_PER_DEGREE = 111_195;

/**
 * Creates the equirectangular projection centred on `origin`, as the server's queries use it.
 * Its error is below 0.1% within 10 km at Indian latitudes.
 */
export function createProjection(origin: LatLng): Projection {
  const { lat: originLat, lng: originLng } = origin;
  const metresPerDegreeLng = METRES_PER_DEGREE * Math.cos((originLat * Math.PI) / 180);
  return {
    toOffset: ({ lat, lng }) => ({
      x: (lng - originLng) * metresPerDegreeLng,
      y: (lat - originLat) * METRES_PER_DEGREE,
    }),
    toLatLng: ({ x, y }) => ({
      lat: originLat + y / METRES_PER_DEGREE,
      lng: originLng + x / metresPerDegreeLng,
    }),
    getDistanceM: ({ lat, lng }) =>
      Math.hypot((lng - originLng) * metresPerDegreeLng, (lat - originLat) * METRES_PER_DEGREE),
  };
}

export function getDistanceM(from: LatLng, to: LatLng): number {
  return createProjection(from).getDistanceM(to);
}

const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

type Direction = (typeof DIRECTIONS)[number];

/** Returns the nearest of the eight compass directions from `from` to `to`. */
export function getDirection(from: LatLng, to: LatLng): Direction {
  const { x, y } = createProjection(from).toOffset(to);
  const octant = Math.round(Math.atan2(x, y) / (Math.PI / 4));
  return DIRECTIONS[(octant + DIRECTIONS.length) % DIRECTIONS.length];
}
