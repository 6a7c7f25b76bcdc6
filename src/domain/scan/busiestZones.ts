import KDBush from 'kdbush';
import orderBy from 'lodash/orderBy';

import { getPoisWithBuffer, getShopsWithBuffer } from './buffer';
import { createLandmarkFinder, type Landmark } from './landmarks';
import type { ScanResult } from './types';
import { createProjection, getDistanceM, type LatLng, type Projection } from '../geo/distance';

export const ZONE_RADIUS_M = 150;

const MAX_ZONE_COUNT = 5;
const MIN_ZONE_WEIGHT = 0.3;
/** One large college heats its cell, but does not make a busy street. */
const MIN_ZONE_PLACE_COUNT = 3;
/** Zones stay this share of the scan's radius apart, so that they are not all on one street. */
const SEPARATION_SHARE = 0.3;

export interface BusyZone extends LatLng {
  rank: number;
  landmark: Landmark | null;
  shopCount: number;
  /** Offices, schools, stops and other points of interest. */
  poiCount: number;
}

/** Returns a function that counts the `places` within `ZONE_RADIUS_M` of a point. */
function createCounter(projection: Projection, places: LatLng[]): (point: LatLng) => number {
  const index = new KDBush(places.length);
  for (const { x, y } of places.map(projection.toOffset)) index.add(x, y);
  index.finish();
  return (point) => {
    const { x, y } = projection.toOffset(point);
    return index.within(x, y, ZONE_RADIUS_M).length;
  };
}

/** Returns the peaks of the heatmap, busiest first, each named by a different landmark. */
export function findBusiestZones(scan: ScanResult): BusyZone[] {
  const projection = createProjection(scan);
  const countShops = createCounter(projection, getShopsWithBuffer(scan));
  // A supplier is also listed as a shop.
  const countPois = createCounter(
    projection,
    getPoisWithBuffer(scan).filter(({ kind }) => kind !== 'supplier'),
  );
  const findLandmark = createLandmarkFinder(scan);
  const minSeparationM = Math.max(2 * ZONE_RADIUS_M, SEPARATION_SHARE * scan.radiusM);

  const candidates = scan.heatCells
    .filter(({ weight }) => weight >= MIN_ZONE_WEIGHT)
    .map((cell) => ({ ...cell, shopCount: countShops(cell) }));
  const zones: BusyZone[] = [];
  // Weights are capped at 1, so the shop count orders the busiest cells.
  for (const cell of orderBy(candidates, ['weight', 'shopCount'], ['desc', 'desc'])) {
    if (zones.length === MAX_ZONE_COUNT) break;
    if (zones.some((zone) => getDistanceM(zone, cell) < minSeparationM)) continue;
    const poiCount = countPois(cell);
    if (cell.shopCount + poiCount < MIN_ZONE_PLACE_COUNT) continue;
    const usedNames = zones.flatMap((zone) => zone.landmark?.name ?? []);
    zones.push({
      rank: zones.length + 1,
      lat: cell.lat,
      lng: cell.lng,
      landmark: findLandmark(cell, usedNames),
      shopCount: cell.shopCount,
      poiCount,
    });
  }
  return zones;
}
