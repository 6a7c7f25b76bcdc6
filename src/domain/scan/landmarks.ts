import minBy from 'lodash/minBy';

import { getPoisWithBuffer } from './buffer';
import type { PoiType, ScanResult } from './types';
import { createProjection, type LatLng } from '../geo/distance';

export interface Landmark extends LatLng {
  name: string;
  /** Null for a shop or a locality. */
  poiType: PoiType | null;
  distanceM: number;
}

/** How far away people would still give directions by a place of each type. */
type ReachTable = Partial<Record<PoiType, number>>;

const MAJOR_REACH_M: ReachTable = {
  metro_station: 400,
  rail_station: 400,
  bus_station: 300,
  mall: 300,
  marketplace: 300,
  university: 300,
};
const MINOR_REACH_M: ReachTable = {
  college: 200,
  hospital: 150,
  school: 120,
  bus_stop: 120,
  office_building: 100,
  government_office: 100,
};
const SHOP_REACH_M = 150;
const LOCALITY_REACH_M = 1000;

type Candidate = Omit<Landmark, 'distanceM'> & { reachM: number };
type LandmarkFinder = (point: LatLng, excludedNames?: readonly string[]) => Landmark | null;

function toCandidate(
  { name, lat, lng }: LatLng & { name: string },
  reachM: number,
  poiType: PoiType | null = null,
): Candidate {
  return { name, lat, lng, poiType, reachM };
}

/**
 * Returns a function that names the landmark of a point: a major place in reach, else a minor
 * one, else the nearest named shop, else the nearest locality, else null.
 */
export function createLandmarkFinder(scan: ScanResult): LandmarkFinder {
  const pois = getPoisWithBuffer(scan);
  const getPoiCandidates = (reachTable: ReachTable): Candidate[] =>
    pois.flatMap((poi) => {
      const reachM = reachTable[poi.type];
      return reachM ? [toCandidate(poi, reachM, poi.type)] : [];
    });
  const tiers = [
    getPoiCandidates(MAJOR_REACH_M),
    getPoiCandidates(MINOR_REACH_M),
    scan.competitors.map((shop) => toCandidate(shop, SHOP_REACH_M)),
    scan.localities.map((locality) => toCandidate(locality, LOCALITY_REACH_M)),
  ].map((candidates) => candidates.filter(({ name }) => name !== ''));

  return (point, excludedNames = []) => {
    const { getDistanceM } = createProjection(point);
    const getReachShare = (candidate: Candidate): number =>
      getDistanceM(candidate) / candidate.reachM;
    for (const candidates of tiers) {
      const inReach = candidates.filter(
        (candidate) => getReachShare(candidate) <= 1 && !excludedNames.includes(candidate.name),
      );
      const best = minBy(inReach, getReachShare);
      if (!best) continue;
      const { name, lat, lng, poiType } = best;
      return { name, lat, lng, poiType, distanceM: getDistanceM(best) };
    }
    return null;
  };
}
