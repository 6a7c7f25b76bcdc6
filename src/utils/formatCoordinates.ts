import type { LatLng } from '@/domain/geo/distance';

/** Formats a position to about 10 m, in a form that map apps accept: 12.9740, 77.6400. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
