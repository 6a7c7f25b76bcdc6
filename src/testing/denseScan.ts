import { createHash } from 'node:crypto';

import round from 'lodash/round';
import times from 'lodash/times';

import type { LatLng } from '@/domain/geo/distance';
import { CATEGORIES } from '@/domain/scan/sectors';
import type { Competitor, Poi, ScanResult } from '@/domain/scan/types';

import { buildCompetitor, buildPoi, buildPopulation, buildScan, getPosition } from './scanBuilders';

const RADIUS_M = 3000;
const POI_TYPES = ['office', 'apartment', 'school', 'clinic', 'bus_stop'] as const;

let hashCount = 0;

/** Returns deterministic bytes that compress worse than any real name or coordinate. */
function getNoise(): Buffer {
  return createHash('sha256').update(String(hashCount++)).digest();
}

function buildPlace(noise: Buffer): LatLng & { id: string; name: string } {
  const getOffsetM = (byteOffset: number): number =>
    (noise.readInt16BE(byteOffset) / 2 ** 15) * RADIUS_M;
  const { lat, lng } = getPosition(getOffsetM(0), getOffsetM(2));
  const name = noise.toString('base64', 8, 23);
  return { id: `n${noise.readUInt32BE(4)}`, name, lat: round(lat, 6), lng: round(lng, 6) };
}

function buildNoisyCompetitor(): Competitor {
  const noise = getNoise();
  const { id, ...place } = buildPlace(noise);
  return buildCompetitor({
    placeId: id,
    ...place,
    category: CATEGORIES[noise[24] % CATEGORIES.length],
    hours: noise[25] % 4 === 0 ? { opensAt: 5 * noise[26], closesAt: 1300 + noise[27] } : null,
    isBranded: noise[28] % 5 === 0,
    isSurveyed: noise[29] % 3 === 0,
  });
}

function buildNoisyPoi(): Poi {
  const noise = getNoise();
  return buildPoi({ ...buildPlace(noise), type: POI_TYPES[noise[24] % POI_TYPES.length] });
}

/** Builds a 3 km scan of about 2 MB of JSON with 4,000 shops, times `scale`. */
export function buildDenseScan(scale = 1): ScanResult {
  return buildScan({
    radiusM: RADIUS_M,
    ...buildPopulation(20_000, RADIUS_M),
    competitors: times(4000 * scale, buildNoisyCompetitor),
    bufferCompetitors: times(1800 * scale, buildNoisyCompetitor),
    pois: times(3500 * scale, buildNoisyPoi),
    bufferPois: times(1200 * scale, buildNoisyPoi),
    heatCells: times(2800, () => {
      const noise = getNoise();
      const { lat, lng } = buildPlace(noise);
      return { lat, lng, weight: (noise[24] % 100) / 100 };
    }),
  });
}
