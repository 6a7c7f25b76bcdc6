import * as fc from 'fast-check';

import { getDistanceM, type LatLng } from '@/domain/geo/distance';
import { CATEGORIES } from '@/domain/scan/sectors';
import type { Competitor, Poi, PoiType, RadiusM, ScanResult } from '@/domain/scan/types';
import { poiTypes } from '@/locales/en/categories';

import {
  buildCompetitor,
  buildPoi,
  buildPopulation,
  buildScan,
  getPosition,
  PIN,
} from './scanBuilders';

const BUFFER_M = 600;

/** What exists around `PIN`, before a scan radius divides it. */
export interface Area {
  shops: Competitor[];
  places: Poi[];
  density: number;
  costIndex: number;
  spendingIndex: number;
}

// Most places fall within the catchment, and some beyond the smallest scan radius.
const coordinate = fc.oneof(
  fc.integer({ min: -400, max: 400 }),
  fc.integer({ min: -1500, max: 1500 }),
);
const position = fc.tuple(coordinate, coordinate).map(([x, y]) => getPosition(x, y));

export const competitor: fc.Arbitrary<Competitor> = fc
  .record({
    position,
    category: fc.constantFrom(...CATEGORIES),
    rating: fc.option(fc.double({ min: 0, max: 5, noNaN: true }), { freq: 2 }),
    isBranded: fc.boolean(),
    isSurveyed: fc.boolean(),
  })
  .map(({ position, ...fields }) => buildCompetitor({ ...position, ...fields }));

const poi: fc.Arbitrary<Poi> = fc
  .record({
    position,
    type: fc.constantFrom(...(Object.keys(poiTypes) as PoiType[])),
    extentM: fc.constantFrom(0, 0, 80, 600),
  })
  .map(({ position, ...fields }) => buildPoi({ ...position, ...fields }));

export const area: fc.Arbitrary<Area> = fc.record({
  shops: fc.array(competitor, { maxLength: 80, size: 'max' }),
  places: fc.array(poi, { maxLength: 60, size: 'max' }),
  density: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 150_000 })),
  costIndex: fc.double({ min: 0.7, max: 1.6, noNaN: true }),
  spendingIndex: fc.double({ min: 0.35, max: 1.8, noNaN: true }),
});

/** Builds the scan that the server would return for `area` at `radiusM`. */
export function scanArea(
  { shops, places, density, ...indices }: Area,
  radiusM: RadiusM = 3000,
): ScanResult {
  const isInside = (point: LatLng): boolean => getDistanceM(PIN, point) <= radiusM;
  const isInBuffer = (point: LatLng): boolean =>
    !isInside(point) && getDistanceM(PIN, point) <= radiusM + BUFFER_M;
  return buildScan({
    radiusM,
    ...indices,
    ...buildPopulation(density, radiusM),
    competitors: shops.filter(isInside),
    bufferCompetitors: shops.filter(isInBuffer),
    pois: places.filter(isInside),
    bufferPois: places.filter(isInBuffer),
  });
}
