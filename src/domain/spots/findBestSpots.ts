import sumBy from 'lodash/sumBy';

import { createProjection, type LatLng } from '@/domain/geo/distance';
import type { CustomerGroup, GroupValues, Trade } from '@/domain/ideas/catalogue';
import { getCustomerGroups } from '@/domain/ideas/demand';
import { getPoiDistanceM, GROUP_BY_POI_KIND } from '@/domain/ideas/people';
import { createResidentCounter } from '@/domain/ideas/residents';
import { getPoisWithBuffer, getShopsWithBuffer } from '@/domain/scan/buffer';
import type { ScanResult } from '@/domain/scan/types';

import { type ScoredSite, scoreSites, type SpotFactor } from './scoreSites';
import { ACTIVITY_RADIUS_M, measureSites, WALKING_RADIUS_M } from './sites';

export const MAX_SPOT_COUNT = 5;
const MIN_SPOT_SPACING_M = 150;

export interface SpotCandidate extends LatLng {
  /** From 1. */
  rank: number;
  /** An integer from 0 to 100. */
  score: number;
  /** Each from 0 to 100, unrounded. */
  factors: Record<SpotFactor, number>;
  /** The mapped businesses within `ACTIVITY_RADIUS_M`. */
  activity: number;
  /** Null when no competitor is mapped within `COMPETITOR_SEARCH_RADIUS_M`. */
  competitorDistM: number | null;
  /** The people of the trade's customer groups within `WALKING_DISTANCE_M` on foot. */
  walkableCustomers: number;
  /** The same people by group, the group that buys most first. */
  customerGroups: { group: CustomerGroup; people: number }[];
}

type PositionFilter = (position: LatLng) => boolean;

/** Takes the best sites in turn, skipping any that is not allowed or too near a better one. */
export function selectSites(
  pin: LatLng,
  sites: readonly ScoredSite[],
  isAllowed: PositionFilter = () => true,
): ScoredSite[] {
  const { toLatLng } = createProjection(pin);
  const selected: ScoredSite[] = [];
  for (const candidate of [...sites].sort((a, b) => b.score - a.score)) {
    const { x, y } = candidate.site;
    const isSpaced = selected.every(
      ({ site }) => Math.hypot(site.x - x, site.y - y) >= MIN_SPOT_SPACING_M,
    );
    if (isSpaced && isAllowed(toLatLng(candidate.site))) selected.push(candidate);
    if (selected.length === MAX_SPOT_COUNT) break;
  }
  return selected;
}

function countWalkablePeople(scan: ScanResult, position: LatLng): GroupValues {
  const projection = createProjection(position);
  const offset = createProjection(scan).toOffset(position);
  const families = createResidentCounter(scan)(offset, WALKING_RADIUS_M);
  const people = { students: 0, officeWorkers: 0, families, commuters: 0 };
  for (const poi of getPoisWithBuffer(scan)) {
    const group = GROUP_BY_POI_KIND[poi.kind];
    if (group !== null && getPoiDistanceM(projection, poi) <= WALKING_RADIUS_M) {
      people[group] += poi.headcount;
    }
  }
  return people;
}

function countNearbyBusinesses(scan: ScanResult, position: LatLng): number {
  const { getDistanceM } = createProjection(position);
  return getShopsWithBuffer(scan).filter((shop) => getDistanceM(shop) <= ACTIVITY_RADIUS_M).length;
}

function buildSpot(
  scan: ScanResult,
  trade: Trade,
  { site, factors, score }: ScoredSite,
  rank: number,
): SpotCandidate {
  const position = createProjection(scan).toLatLng(site);
  const people = countWalkablePeople(scan, position);
  const getPurchases = (group: CustomerGroup): number => people[group] * trade.groupWeights[group];
  const customerGroups = getCustomerGroups(trade)
    .sort((a, b) => getPurchases(b) - getPurchases(a))
    .map((group) => ({ group, people: Math.round(people[group]) }))
    .filter((customerGroup) => customerGroup.people > 0);
  return {
    rank,
    ...position,
    score: Math.round(score),
    factors,
    activity: countNearbyBusinesses(scan, position),
    competitorDistM: Number.isFinite(site.competitorDistM) ? site.competitorDistM : null,
    walkableCustomers: sumBy(customerGroups, 'people'),
    customerGroups,
  };
}

/**
 * Returns the best places in the scan for a shop of `trade`, best first. `isAllowed` removes
 * positions without changing the scores of the others.
 */
export function findBestSpots(
  scan: ScanResult,
  trade: Trade,
  isAllowed?: PositionFilter,
): SpotCandidate[] {
  const sites = scoreSites(scan, trade, measureSites(scan, trade));
  return selectSites(scan, sites, isAllowed).map((site, index) =>
    buildSpot(scan, trade, site, index + 1),
  );
}
